import { Module } from '@nestjs/common';
import { InsurersController } from './insurers.controller.js';
import { InsurersService } from './insurers.service.js';

@Module({
  controllers: [InsurersController],
  providers: [InsurersService],
  exports: [InsurersService],
})
export class InsurersModule {}
