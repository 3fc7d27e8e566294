import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ACCESS_RULE } from '../common/http/access.js';
import { ApiError } from '../common/http/api-error.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
@Dependencies(Reflector, SessionsService)
export class AccessGuard {
  constructor(reflector, sessions) {
    this.reflector = reflector;
    this.sessions = sessions;
  }

  async canActivate(context) {
    const accessRule = this.reflector.get(ACCESS_RULE, context.getHandler());
    if (accessRule === 'anyone') return true;

    const request = context.switchToHttp().getRequest();
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.caller = token && (await this.sessions.findCaller(token));
    if (!request.caller) throw new ApiError(401, 'unauthenticated');

    if (accessRule === 'user' || accessRule === request.caller.role) return true;
    throw new ApiError(403, 'forbidden');
  }
}
