const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** "0:42", "12:48" or "1:02:03". */
export function formatElapsedTime(totalSeconds: number): string {
  const wholeSeconds = Math.floor(totalSeconds);
  const [hours, minutes, seconds] = [
    Math.floor(wholeSeconds / 3600),
    Math.floor(wholeSeconds / 60) % 60,
    wholeSeconds % 60,
  ];
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}
