import { type DynamicModule, Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { DomainEvents } from './domain-events.js';
import { RateLimiter } from './rate-limiter.js';

/** The infrastructure that every feature module can inject without importing it. */
@Module({})
export class CommonModule {
  static forRoot(config: Config): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      imports: [DiscoveryModule],
      providers: [{ provide: CONFIG, useValue: config }, Database, DomainEvents, RateLimiter],
      exports: [CONFIG, Database, DomainEvents, RateLimiter],
    };
  }
}
