import { Dependencies, Module } from '@nestjs/common';
import { DATABASE } from './injection-tokens.js';
import { JobsService } from './jobs.service.js';
import { RateLimitsService } from './rate-limits.service.js';

@Module({})
@Dependencies(DATABASE)
export class CommonModule {
  /** @param {[symbol, *][]} injectedValues Pairs of an injection token and its value. */
  static forRoot(injectedValues) {
    const valueProviders = injectedValues.map(([provide, useValue]) => ({ provide, useValue }));
    const providers = [...valueProviders, JobsService, RateLimitsService];
    return { module: CommonModule, global: true, providers, exports: providers };
  }

  constructor(database) {
    this.database = database;
  }

  async onApplicationShutdown() {
    await this.database.destroy();
  }
}
