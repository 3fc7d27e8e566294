import { hash, randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { CLOCK, DATABASE } from '../common/injection-tokens.js';

export const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

// The subquery hides the array's length, which would make PostgreSQL plan every execution again.
const FIND_CALLERS_SQL = `
  select (
    select json_build_object('id', users.id, 'role', role, 'sessionId', sessions.id)
    from sessions join users on users.id = "userId"
    where "tokenHash" = token_hash and "expiresAt" > ?
  ) as caller
  from unnest((select ?::bytea[])) with ordinality as requested (token_hash, position)
  order by position`;

function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

@Injectable()
@Dependencies(DATABASE, CLOCK)
export class SessionsService {
  // Requests that arrive in one turn of the event loop share one query.
  #callerLoader = new DataLoader((tokens) => this.#findCallers(tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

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

  /** Returns `{id, role, sessionId}` or null. The role is read for every request, never cached. */
  findCaller(token) {
    return this.#callerLoader.load(token);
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

  /** Moves `token` from any earlier session, so a device gets no push for its previous user. */
  async setPushToken(sessionId, { token, platform }) {
    await this.database.transaction(async (transaction) => {
      await transaction.raw('select pg_advisory_xact_lock(hashtext(?))', [`push_token:${token}`]);
      await transaction('sessions').where({ pushToken: token }).update({ pushToken: null });
      await transaction('sessions')
        .where({ id: sessionId })
        .update({ pushToken: token, pushPlatform: platform });
    });
  }

  async #findCallers(tokens) {
    const { rows } = await this.database
      .raw(FIND_CALLERS_SQL, [this.clock.getCurrentTime(), tokens.map(hashToken)])
      .options({ name: 'find_callers' });
    return rows.map((row) => row.caller);
  }
}
