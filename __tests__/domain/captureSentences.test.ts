import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseCaptureText } from '../../src/domain/capture/parseCaptureText';

/** A Tuesday. */
const now = new Date('2027-01-12T10:00');

/** The sentences are model-written and model-labelled. */
function readLines(fileName) {
  const path = join(__dirname, '../../test-support/capture-sentences', fileName);
  return readFileSync(path, 'utf8').trim().split('\n');
}

function formatSchedule({ dueDate, dueTime, repeatRule, estimateMin }) {
  return [dueDate, dueTime, repeatRule, estimateMin && `${estimateMin}min`]
    .filter(Boolean)
    .join(' ');
}

describe.each(['en', 'ru', 'es'])('%s', locale => {
  // A line is "Title [phrase] | schedule".
  const scheduledRows = readLines(`${locale}-scheduled.txt`).map(line => line.split(' | '));

  it.each(scheduledRows)('reads "%s" as %s', (markedText, expectedSchedule) => {
    const parsed = parseCaptureText(markedText.replace(/[[\]]/g, ''), { locale, now });

    expect({ title: parsed.title, schedule: formatSchedule(parsed) }).toEqual({
      title: markedText.replace(/ ?\[.*?\]/g, '').trim(),
      schedule: expectedSchedule,
    });
  });

  it.each(readLines(`${locale}-unscheduled.txt`))('finds no phrase in "%s"', text => {
    expect(parseCaptureText(text, { locale, now }).phrases).toEqual([]);
  });
});
