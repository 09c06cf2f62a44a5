import fc from 'fast-check';
import { assignLanes } from '../../src/domain/events/assignLanes';
import { limitLanes } from '../../src/domain/events/limitLanes';
import { insertSoftHyphens } from '../../src/domain/insertSoftHyphens';

const intervalsArbitrary = fc.array(
  fc
    .tuple(fc.nat(20), fc.integer({ min: 1, max: 6 }))
    .map(([start, duration]) => ({ start, end: start + duration })),
);

const assignPairs = pairs => assignLanes(pairs.map(([start, end]) => ({ start, end })));
const formatLanes = ({ laneIndex, laneSpan, laneCount }) => `${laneIndex}+${laneSpan}/${laneCount}`;
const listRange = (first, count) => Array.from({ length: count }, (_, index) => first + index);

/** The `row:lane` coordinates that more than one of `positions` covers. */
function listCollisions(positions) {
  const coordinates = positions.flatMap(({ start, end, laneIndex, laneSpan }) =>
    listRange(start, end - start).flatMap(row =>
      listRange(laneIndex, laneSpan).map(lane => `${row}:${lane}`),
    ),
  );
  return coordinates.filter((coordinate, index) => coordinates.indexOf(coordinate) !== index);
}

describe('assignLanes', () => {
  const listPositions = (...pairs) => assignPairs(pairs).map(formatLanes);

  it('gives consecutive items the full width', () => {
    expect(listPositions([9, 10], [10, 11])).toEqual(['0+1/1', '0+1/1']);
  });

  it('reuses a lane within a chain of overlaps', () => {
    expect(listPositions([9, 11], [10, 12], [11, 13])).toEqual(['0+1/2', '1+1/2', '0+1/2']);
  });

  it('widens an item into free lanes', () => {
    expect(listPositions([9, 14], [9, 10], [9, 10], [12, 13]).at(-1)).toBe('1+2/3');
  });

  it('never covers one item with another', () => {
    fc.assert(
      fc.property(intervalsArbitrary, intervals => {
        expect(listCollisions(assignLanes(intervals))).toEqual([]);
      }),
    );
  });
});

describe('limitLanes', () => {
  const maxLaneCountArbitrary = fc.integer({ min: 2, max: 4 });
  const limitToTwoLanes = (...pairs) => limitLanes(assignPairs(pairs), 2);

  it('merges the overlapping items past the limit into one cell', () => {
    expect(limitToTwoLanes([9, 14], [9, 11], [10, 12])[1]).toMatchObject({
      position: { start: 9, end: 12, laneIndex: 1, laneSpan: 1, laneCount: 2 },
      items: [{ end: 11 }, { end: 12 }],
    });
  });

  it('keeps every item', () => {
    fc.assert(
      fc.property(intervalsArbitrary, maxLaneCountArbitrary, (intervals, maxLaneCount) => {
        const cells = limitLanes(assignLanes(intervals), maxLaneCount);

        expect(cells.flatMap(cell => cell.items)).toHaveLength(intervals.length);
      }),
    );
  });

  it('never covers one cell with another', () => {
    fc.assert(
      fc.property(intervalsArbitrary, maxLaneCountArbitrary, (intervals, maxLaneCount) => {
        const cells = limitLanes(assignLanes(intervals), maxLaneCount);

        expect(listCollisions(cells.map(cell => cell.position))).toEqual([]);
      }),
    );
  });
});

it.each([
  ['Team sync', 'Team sync'],
  ['Planning workshop', 'Plan-ning work-shop'],
  ['Interview', 'In-ter-view'],
  ['Фотосессия', 'Фо-то-сес-сия'],
  ['Обсуждение дизайна', 'Об-суж-де-ние ди-зай-на'],
  ['Entrevista', 'En-tre-vis-ta'],
])('hyphenates "%s" as "%s"', (text, expectedText) => {
  expect(insertSoftHyphens(text).replaceAll('\u00ad', '-')).toBe(expectedText);
});
