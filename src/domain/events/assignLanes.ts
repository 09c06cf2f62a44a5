import { hasOverlap, type Interval } from '../../../server/src/domain/day-intervals';

export type { Interval };

export interface LanePosition {
  laneIndex: number;
  /** How many adjacent lanes the item can fill without covering another. */
  laneSpan: number;
  /** The number of lanes in the item's group of transitively overlapping items. */
  laneCount: number;
}

/** Puts overlapping items side by side, in as few lanes as possible. The result is ordered by start. */
export function assignLanes<Item extends Interval>(items: Item[]): (Item & LanePosition)[] {
  const sortedItems = [...items].sort(
    (left, right) => left.start - right.start || right.end - left.end,
  );
  return splitIntoGroups(sortedItems).flatMap(assignGroupLanes);
}

/** Splits items that are ordered by start into runs of transitively overlapping ones. */
export function splitIntoGroups<Item extends Interval>(sortedItems: Item[]): Item[][] {
  const groups: Item[][] = [];
  let groupEnd = -Infinity;
  for (const item of sortedItems) {
    if (item.start >= groupEnd) {
      groups.push([]);
    }
    groups.at(-1)?.push(item);
    groupEnd = Math.max(groupEnd, item.end);
  }
  return groups;
}

function assignGroupLanes<Item extends Interval>(group: Item[]): (Item & LanePosition)[] {
  const laneEnds: number[] = [];
  const items = group.map(item => {
    const freeLaneIndex = laneEnds.findIndex(laneEnd => laneEnd <= item.start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = item.end;
    return { ...item, laneIndex };
  });
  const laneCount = laneEnds.length;
  return items.map(item => {
    const blockedLaneIndexes = items
      .filter(other => other.laneIndex > item.laneIndex && hasOverlap(item, other))
      .map(other => other.laneIndex);
    const laneSpan = Math.min(laneCount, ...blockedLaneIndexes) - item.laneIndex;
    return { ...item, laneSpan, laneCount };
  });
}
