// Usage: npm run eval:dates -- <directory> [--failures]
// The directory holds en.jsonl, es.jsonl and ru.jsonl; docs/capture.md describes the rows.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { parseCaptureText } from '../src/domain/capture/parseCaptureText';

interface DateCase {
  text: string;
  referenceTime: string;
  expectedDate: string;
  expectedTime: string | null;
}

const MIN_ACCURACY = 0.9;

function readCases(path: string): DateCase[] {
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { failures: { type: 'boolean' } },
});
const [directory] = positionals;
if (!directory) {
  console.error('Usage: npm run eval:dates -- <directory> [--failures]');
  process.exit(2);
}

for (const locale of ['en', 'es', 'ru'] as const) {
  const cases = readCases(join(directory, `${locale}.jsonl`));
  const failures = cases.flatMap(({ text, referenceTime, expectedDate, expectedTime }) => {
    const { dueDate, dueTime } = parseCaptureText(text, {
      locale,
      now: new Date(referenceTime),
      projects: [],
    });
    return dueDate === expectedDate && dueTime === expectedTime
      ? []
      : `  "${text}": expected ${expectedDate} ${expectedTime}, received ${dueDate} ${dueTime}`;
  });
  const correctCount = cases.length - failures.length;
  const accuracy = correctCount / cases.length;
  console.log(`${locale}: ${correctCount}/${cases.length} (${(accuracy * 100).toFixed(1)}%)`);
  if (values.failures) {
    failures.forEach(failure => console.log(failure));
  }
  if (accuracy < MIN_ACCURACY) {
    process.exitCode = 1;
  }
}
