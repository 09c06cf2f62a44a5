/** An error response of the Calendar API. */
export class FakeGoogleError extends Error {
  constructor(
    readonly status: number,
    readonly reason: string,
  ) {
    super(`${status} ${reason}`);
  }
}
