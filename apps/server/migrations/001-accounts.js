// A column named encrypted… holds a Keyring ciphertext and is listed in encrypted-columns.js.

export function up(knex) {
  return knex.raw(`
    create table encryption_keys (
      id text primary key,
      fingerprint bytea not null
    );

    create table users (
      id uuid primary key,
      "emailHash" bytea not null unique,
      "encryptedEmail" bytea not null,
      "encryptedProfile" bytea,
      role text not null default 'applicant' check (role in ('applicant', 'reviewer')),
      "readingConsentAt" timestamptz(3),
      "createdAt" timestamptz(3) not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      "userId" uuid not null references users on delete cascade,
      "tokenHash" bytea not null unique,
      "pushToken" text unique,
      "pushPlatform" text,
      "expiresAt" timestamptz(3) not null
    );
    create index on sessions ("userId");
    create index on sessions ("expiresAt");

    create table sign_in_codes (
      "emailHash" bytea primary key,
      "codeHash" bytea not null,
      "remainingAttemptCount" integer not null,
      "expiresAt" timestamptz(3) not null
    );

    -- The layout that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table support_tickets (
      id uuid primary key,
      "userId" uuid not null references users on delete cascade,
      "encryptedContent" bytea not null,
      "requestKeyHash" bytea unique,
      "requestContentHash" bytea,
      "createdAt" timestamptz(3) not null
    );
    create index on support_tickets ("userId");
  `);
}

export function down(knex) {
  return knex.raw(
    'drop table support_tickets, rate_limits, sign_in_codes, sessions, users, encryption_keys',
  );
}
