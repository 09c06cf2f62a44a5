export interface SyncPosition {
  epoch: string;
  sequence: number;
}

export function formatCursor({ epoch, sequence }: SyncPosition): string {
  return `${epoch}.${sequence}`;
}

export function parseCursor(cursor: string): SyncPosition {
  const [epoch = '', sequence] = cursor.split('.');
  return { epoch, sequence: Number(sequence) };
}

/** Returns whether the database was restored from a backup after it issued `position`. */
export function predatesRestore(position: SyncPosition, latest: SyncPosition): boolean {
  return position.epoch !== latest.epoch || position.sequence > latest.sequence;
}
