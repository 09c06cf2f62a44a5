import { MINUTES_PER_DAY } from '../../domain/dates';
import { assignLanes, type Interval, type LanePosition } from '../../domain/events/assignLanes';
import { GUTTERS } from '../../theme/tokens';

const HOUR_HEIGHT = 66;
/** The duration whose height fits one line of text. */
const MIN_BLOCK_DURATION_MIN = 20;

/** The hour labels are in the left inset. */
export interface TimelineInsets {
  marginLeft: number;
  marginRight: number;
}

export const DAY_INSETS: TimelineInsets = { marginLeft: 58, marginRight: GUTTERS.card };
/** Leaves each of seven columns a full touch target on a 360-wide phone. */
export const WEEK_INSETS: TimelineInsets = { marginLeft: 46, marginRight: 4 };

/** The height of `minutes`, which is also the offset of that minute of the day. */
export function getTimelineHeight(minutes: number): number {
  return (minutes * HOUR_HEIGHT) / 60;
}

export function toPercentage(part: number, total: number): `${number}%` {
  return `${(part / total) * 100}%`;
}

/** Lengthens blocks that are too short to read, then puts overlapping ones side by side. */
export function layOutBlocks<Block extends Interval>(blocks: Block[]): (Block & LanePosition)[] {
  return assignLanes(
    blocks.map(block => {
      const start = Math.min(block.start, MINUTES_PER_DAY - MIN_BLOCK_DURATION_MIN);
      const end = Math.max(block.end, start + MIN_BLOCK_DURATION_MIN);
      return { ...block, start, end: Math.min(end, MINUTES_PER_DAY) };
    }),
  );
}
