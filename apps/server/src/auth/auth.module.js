import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { UsersModule } from '../users/users.module.js';
import { AccessGuard } from './access.guard.js';
import { AuthController } from './auth.controller.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [SessionsService, SignInCodesService, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [SessionsService, SignInCodesService],
})
export class AuthModule {}
