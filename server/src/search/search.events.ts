/** Published when chunks were inserted that have no embedding yet. */
export class ChunksInsertedEvent {
  constructor(readonly ownerIds: string[]) {}
}
