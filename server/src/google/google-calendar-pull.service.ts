// SCAFFOLD
import { Injectable } from '@nestjs/common';

@Injectable()
export class GoogleCalendarPullService {
  /** Throws `google_unavailable` if the pull fails or times out. Call it outside a transaction. */
  async pullIfConnected(_userId: string): Promise<void> {}
}
