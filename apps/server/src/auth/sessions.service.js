import { hash, randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { CLOCK, DATABASE } from '../common/injection-tokens.js';

export const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

const FIND_CALLER_SQL = `
  select users.id, users.role, sessions.id as "sessionId"
  from sessions join users on users.id = sessions."userId"
  where sessions."tokenHash" = ? and sessions."expiresAt" > ?`;

function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

@Injectable()
@Dependencies(DATABASE, CLOCK)
export class SessionsService {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  /** Returns the bearer token. Only its hash is stored. */
  async createSession(userId) {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = new Date(this.clock.getCurrentTime().getTime() + SESSION_LIFETIME_MS);
    await this.database('sessions').insert({ userId, tokenHash: hashToken(token), expiresAt });
    return token;
  }

  /** Runs on every request, so it is a named (prepared) statement. The role is never cached. */
  async findCaller(token) {
    const { rows } = await this.database
      .raw(FIND_CALLER_SQL, [hashToken(token), this.clock.getCurrentTime()])
      .options({ name: 'find_caller' });
    return rows[0];
  }

  findActiveSessions(sessionIds) {
    return this.database('sessions')
      .join('users', 'users.id', 'sessions.userId')
      .whereRaw('sessions.id = any(?)', [sessionIds])
      .where('expiresAt', '>', this.clock.getCurrentTime())
      .select('sessions.id', 'users.role');
  }

  async deleteSession(sessionId) {
    await this.database('sessions').where({ id: sessionId }).delete();
  }

  async deleteUserSessions(userId) {
    await this.database('sessions').where({ userId }).delete();
  }

  async deleteExpiredSessions() {
    await this.database('sessions').where('expiresAt', '<=', this.clock.getCurrentTime()).delete();
  }

  /** A device's token belongs to its latest session, so its next user gets no earlier user's push. */
  async setPushToken(sessionId, { token, platform }) {
    await this.database.transaction(async (transaction) => {
      await transaction.raw('select pg_advisory_xact_lock(hashtext(?))', [`push_token:${token}`]);
      await transaction('sessions').where({ pushToken: token }).update({ pushToken: null });
      await transaction('sessions')
        .where({ id: sessionId })
        .update({ pushToken: token, pushPlatform: platform });
    });
  }
}
