import { Controller, Dependencies, Get } from '@nestjs/common';
import { AllowAnyone } from '../common/http/access.js';
import { DATABASE } from '../common/injection-tokens.js';

@Controller('health')
@Dependencies(DATABASE)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @AllowAnyone()
  async checkHealth() {
    await this.database.raw('select 1');
    return { status: 'ok' };
  }
}
