import { Injectable, type OnModuleInit, SetMetadata, type Type } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import type { Transaction } from '../database/transaction.js';
import { type DecoratedMethod, findDecoratedMethods } from './find-decorated-methods.js';

const DOMAIN_EVENT_CLASS = Symbol('DOMAIN_EVENT_CLASS');

/** Marks a provider method `(transaction, event) => Promise<void>` as a handler of `eventClass`. */
export const OnDomainEvent = (eventClass: Type): MethodDecorator =>
  SetMetadata(DOMAIN_EVENT_CLASS, eventClass);

/**
 * Lets a module react to a module that it imports, without an import cycle. Handlers run one at a
 * time inside the publisher's transaction, so a handler that throws rolls the write back.
 */
@Injectable()
export class DomainEvents implements OnModuleInit {
  private handlers: DecoratedMethod<Type>[] = [];

  constructor(private readonly discovery: DiscoveryService) {}

  onModuleInit(): void {
    this.handlers = findDecoratedMethods(this.discovery, DOMAIN_EVENT_CLASS);
  }

  async publishEvent(transaction: Transaction, event: object): Promise<void> {
    for (const handler of this.handlers) {
      if (event instanceof handler.metadata) {
        await handler.invoke(transaction, event);
      }
    }
  }
}
