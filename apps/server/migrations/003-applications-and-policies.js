export function up(knex) {
  return knex.raw(`
    -- Declared in lifecycle order, so that status events sort by it.
    create type application_status as enum ('under_review', 'accepted', 'rejected');
    create type insurance_type as enum ('comprehensive', 'third_party');

    create table applications (
      id uuid primary key,
      reference text not null unique,
      "ownerId" uuid not null references users on delete cascade,
      "vehicleId" uuid references vehicles on delete set null,
      type insurance_type not null,
      "requestedStart" date not null,
      status application_status not null default 'under_review',
      vehicle jsonb not null,
      vin text generated always as (vehicle ->> 'vin') stored,
      plate text generated always as
        ((vehicle ->> 'plateLetters') || (vehicle ->> 'plateNumber')) stored,
      "nationalIdHash" bytea not null,
      "encryptedApplicant" bytea not null,
      "encryptedApplicantData" bytea not null,
      "encryptedRejectionReason" bytea,
      "reviewerId" uuid references users on delete set null,
      "requestKeyHash" bytea unique,
      "requestContentHash" bytea,
      "consentAt" timestamptz(3) not null,
      "submittedAt" timestamptz(3) not null,
      "decidedAt" timestamptz(3),
      check ((status = 'under_review') = ("decidedAt" is null)),
      check ((status = 'rejected') = ("encryptedRejectionReason" is not null))
    );
    create unique index applications_one_open on applications ("vehicleId", type)
      where status = 'under_review';
    create index on applications ("ownerId", "submittedAt", id);
    create index on applications ("submittedAt", id) where status = 'under_review';
    create index on applications (status, "decidedAt", id) where status <> 'under_review';
    create index on applications ("vehicleId");
    create index on applications ("reviewerId");
    create index on applications (vin);
    create index on applications (plate);
    create index on applications ("nationalIdHash");

    -- The file reference is checked at commit, so an account's cascade may run in any order.
    create table application_documents (
      "applicationId" uuid not null references applications on delete cascade,
      "mediaFileId" uuid not null references media_files deferrable initially deferred,
      primary key ("applicationId", "mediaFileId")
    );
    create index on application_documents ("mediaFileId");

    create table status_events (
      id uuid primary key default gen_random_uuid(),
      "applicationId" uuid not null references applications on delete cascade,
      status application_status not null,
      at timestamptz(3) not null,
      unique ("applicationId", status)
    );

    create table review_accesses (
      "applicationId" uuid not null references applications on delete cascade,
      "reviewerId" uuid references users on delete set null,
      "openedAt" timestamptz(3) not null
    );
    create index on review_accesses ("applicationId");
    create index on review_accesses ("reviewerId");

    create table insurers (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      "supportPhone" text not null,
      "supportEmail" text not null,
      logo bytea,
      "logoKey" text generated always as (left(encode(sha256(logo), 'hex'), 16)) stored,
      "createdAt" timestamptz(3) not null default now()
    );

    create table policies (
      id uuid primary key default gen_random_uuid(),
      "applicationId" uuid not null unique references applications on delete cascade,
      "ownerId" uuid not null references users on delete cascade,
      "vehicleId" uuid not null references vehicles deferrable initially deferred,
      "insurerId" uuid not null constraint policies_insurer references insurers,
      "policyNumber" text not null,
      type insurance_type not null,
      coverage jsonb not null check (jsonb_array_length(coverage) > 0),
      "deductibleSar" integer not null check ("deductibleSar" >= 0),
      "premiumSar" integer not null check ("premiumSar" > 0),
      "startDate" date not null,
      "endDate" date not null,
      constraint policies_number_per_insurer unique ("insurerId", "policyNumber")
    );
    create index on policies ("ownerId");
    create index on policies ("vehicleId", "endDate") include (id, type, "startDate");
    create index on policies ("endDate");

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      "userId" uuid not null references users on delete cascade,
      kind text not null check (kind in ('submitted', 'accepted', 'rejected', 'renewal')),
      "applicationId" uuid not null references applications on delete cascade,
      "policyId" uuid references policies on delete cascade,
      "reminderDays" integer,
      title text not null,
      body text not null,
      "readAt" timestamptz(3),
      "createdAt" timestamptz(3) not null,
      unique ("policyId", "reminderDays")
    );
    create index on notifications ("userId", "createdAt", id);
    create index on notifications ("applicationId");
  `);
}

export function down(knex) {
  return knex.raw(`
    drop table notifications, policies, insurers, review_accesses, status_events,
      application_documents, applications;
    drop type application_status, insurance_type;
  `);
}
