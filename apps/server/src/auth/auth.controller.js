import { emailCodeSchema, pushTokenSchema, verifyCodeSchema } from '@mizalla/rules/schemas';
import { Bind, Controller, Dependencies, HttpCode, Ip, Post, Put } from '@nestjs/common';
import { AllowAnyone, AllowUsers } from '../common/http/access.js';
import { Caller, ValidBody } from '../common/http/parameters.js';
import { RATE_LIMITS } from '../common/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Controller()
@Dependencies(SignInCodesService, SessionsService, UsersService)
export class AuthController {
  constructor(signInCodes, sessions, users) {
    this.signInCodes = signInCodes;
    this.sessions = sessions;
    this.users = users;
  }

  @Post('auth/email-code')
  @HttpCode(200)
  @AllowAnyone()
  @Bind(ValidBody(emailCodeSchema), Ip())
  async sendCode({ email }, ipAddress) {
    await this.signInCodes.sendCode(email, ipAddress);
    return { resendAfterSeconds: RATE_LIMITS.codeResend.duration };
  }

  @Post('auth/verify')
  @HttpCode(200)
  @AllowAnyone()
  @Bind(ValidBody(verifyCodeSchema), Ip())
  async verifyCode(credentials, ipAddress) {
    await this.signInCodes.consumeCode(credentials, ipAddress);
    const user = await this.users.findOrCreateUser(credentials.email);
    const token = await this.sessions.createSession(user.id);
    return { token, isNew: !user.isProfileComplete, user };
  }

  @Post('auth/sign-out')
  @HttpCode(204)
  @AllowUsers()
  @Bind(Caller())
  deleteSession(caller) {
    return this.sessions.deleteSession(caller.sessionId);
  }

  @Post('auth/sign-out-all')
  @HttpCode(204)
  @AllowUsers()
  @Bind(Caller())
  deleteAllSessions(caller) {
    return this.sessions.deleteUserSessions(caller.id);
  }

  @Put('me/push-token')
  @HttpCode(204)
  @AllowUsers()
  @Bind(Caller(), ValidBody(pushTokenSchema))
  setPushToken(caller, pushToken) {
    return this.sessions.setPushToken(caller.sessionId, pushToken);
  }
}
