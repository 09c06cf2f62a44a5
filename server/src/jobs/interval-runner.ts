import { Injectable, Logger, type OnModuleDestroy, SetMetadata } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import { defer, merge, repeat, retry, type Subscription, tap } from 'rxjs';
import { type DecoratedMethod, findDecoratedMethods } from '../common/find-decorated-methods.js';

const INTERVAL_MS = Symbol('INTERVAL_MS');
const RETRY_DELAY_MS = 2000;

/**
 * Repeats a provider method on every worker, `intervalMs` after its last run ended. It suits work
 * that is too frequent for one job each, and that waits in a table of its own.
 */
export const OnInterval = (intervalMs: number): MethodDecorator =>
  SetMetadata(INTERVAL_MS, intervalMs);

@Injectable()
export class IntervalRunner implements OnModuleDestroy {
  private readonly logger = new Logger(IntervalRunner.name);
  private subscription?: Subscription;

  constructor(private readonly discovery: DiscoveryService) {}

  startIntervals(): void {
    const loops = this.findHandlers().map(({ invoke, metadata: intervalMs }) =>
      defer(invoke).pipe(
        tap({ error: error => this.logger.error(error) }),
        retry({ delay: RETRY_DELAY_MS }),
        repeat({ delay: intervalMs }),
      ),
    );
    this.subscription = merge(...loops).subscribe();
  }

  async runHandlersOnce(): Promise<void> {
    for (const handler of this.findHandlers()) {
      await handler.invoke();
    }
  }

  onModuleDestroy(): void {
    this.subscription?.unsubscribe();
  }

  private findHandlers(): DecoratedMethod<number>[] {
    return findDecoratedMethods(this.discovery, INTERVAL_MS);
  }
}
