import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ENCRYPTED_COLUMNS } from '../common/encryption/encrypted-columns.js';
import { ApiError, requireFound } from '../common/http/api-error.js';
import { CLOCK, DATABASE, KEYRING } from '../common/injection-tokens.js';

const EMPTY_PROFILE = {
  fullName: null,
  nationalId: null,
  mobile: null,
  birthDate: null,
  city: null,
};

@Injectable()
@Dependencies(DATABASE, KEYRING, CLOCK)
export class UsersService {
  constructor(database, keyring, clock) {
    this.database = database;
    this.keyring = keyring;
    this.clock = clock;
  }

  async getUser(userId) {
    return requireFound(await this.findUser(userId));
  }

  async findUser(userId) {
    const row = await this.database('users').where({ id: userId }).first();
    return row && this.presentUser(row);
  }

  async findUserByEmail(email) {
    const emailHashes = this.keyring.computeSearchHashes(ENCRYPTED_COLUMNS.email, email);
    const row = await this.database('users').whereIn('emailHash', emailHashes).first();
    return row && this.presentUser(row);
  }

  async findOrCreateUser(email) {
    const existingUser = await this.findUserByEmail(email);
    if (existingUser) return existingUser;

    const id = randomUUID();
    await this.database('users')
      .insert({
        id,
        ...this.keyring.encryptColumn(ENCRYPTED_COLUMNS.email, id, email),
        createdAt: this.clock.getCurrentTime(),
      })
      .onConflict('emailHash')
      .ignore();
    return this.findUserByEmail(email);
  }

  updateProfile(userId, profile) {
    return this.#updateUser(
      userId,
      this.keyring.encryptColumn(ENCRYPTED_COLUMNS.profile, userId, profile),
    );
  }

  /** Granting again keeps the time of the first consent. */
  setReadingConsent(userId, isGranted) {
    const consentAt = this.database.raw('coalesce("readingConsentAt", ?)', [
      this.clock.getCurrentTime(),
    ]);
    return this.#updateUser(userId, { readingConsentAt: isGranted ? consentAt : null });
  }

  async requireReadingConsent(userId) {
    const { readingConsentAt } = await this.getUser(userId);
    if (!readingConsentAt) throw new ApiError(403, 'reading_consent_required');
  }

  setRole(userId, role) {
    return this.#updateUser(userId, { role });
  }

  presentUser(row) {
    const profile = this.keyring.decryptColumn(ENCRYPTED_COLUMNS.profile, row);
    return {
      id: row.id,
      // This server is its own identity provider, so the subject is the user id.
      authSubject: row.id,
      email: this.keyring.decryptColumn(ENCRYPTED_COLUMNS.email, row),
      role: row.role,
      ...(profile ?? EMPTY_PROFILE),
      isProfileComplete: profile !== null,
      readingConsentAt: row.readingConsentAt,
      createdAt: row.createdAt,
    };
  }

  async #updateUser(userId, changes) {
    const [row] = await this.database('users').where({ id: userId }).update(changes, '*');
    return this.presentUser(requireFound(row));
  }
}
