import { type Interval, type LanePosition, splitIntoGroups } from './assignLanes';

/** One item, or several that share a position because they have no lane of their own. */
export interface LaneCell<Item> {
  position: Interval & LanePosition;
  items: Item[];
}

/** Fits the result of `assignLanes` into `maxLaneCount` lanes, by merging the rest into the last one. */
export function limitLanes<Item extends Interval & LanePosition>(
  items: Item[],
  maxLaneCount: number,
): LaneCell<Item>[] {
  const lastLaneIndex = maxLaneCount - 1;
  const fittingCells = items
    .filter(item => item.laneIndex < lastLaneIndex)
    .map(item => ({ items: [item], position: clampPosition(item, maxLaneCount) }));
  const lastLaneCells = splitIntoGroups(items.filter(item => item.laneIndex >= lastLaneIndex)).map(
    group => ({
      items: group,
      position: {
        start: Math.min(...group.map(item => item.start)),
        end: Math.max(...group.map(item => item.end)),
        laneIndex: lastLaneIndex,
        laneSpan: 1,
        laneCount: maxLaneCount,
      },
    }),
  );
  return [...fittingCells, ...lastLaneCells].sort(
    (left, right) => left.position.start - right.position.start,
  );
}

/** An item extends into the last lane only if it overlaps nothing in any of the merged lanes. */
function clampPosition(
  { start, end, laneIndex, laneSpan, laneCount }: Interval & LanePosition,
  maxLaneCount: number,
): Interval & LanePosition {
  const availableLaneCount = laneIndex + laneSpan === laneCount ? maxLaneCount : maxLaneCount - 1;
  return {
    start,
    end,
    laneIndex,
    laneSpan: Math.min(laneSpan, availableLaneCount - laneIndex),
    laneCount: Math.min(laneCount, maxLaneCount),
  };
}
