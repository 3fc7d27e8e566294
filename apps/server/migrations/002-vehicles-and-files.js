export function up(knex) {
  return knex.raw(`
    create table vehicles (
      id uuid primary key default gen_random_uuid(),
      "ownerId" uuid not null references users on delete cascade,
      "plateLetters" text not null,
      "plateNumber" text not null,
      make text not null,
      model text not null,
      year integer not null,
      colour text not null,
      vin text not null,
      "sequenceNumber" text not null,
      usage text not null check (usage in ('private', 'commercial')),
      "valueSar" integer check ("valueSar" > 0),
      "registrationExpiryDate" date,
      "requestKeyHash" bytea unique,
      "requestContentHash" bytea,
      "createdAt" timestamptz(3) not null,
      "updatedAt" timestamptz(3) not null,
      constraint vehicles_vin_per_owner unique (vin, "ownerId")
    );
    create index on vehicles ("ownerId", "createdAt", id);

    create table media_files (
      id uuid primary key,
      "ownerId" uuid not null references users on delete cascade,
      "vehicleId" uuid references vehicles on delete set null,
      kind text not null check (kind in ('vehicle_photo', 'license', 'registration', 'identity')),
      "storageKey" text not null,
      "thumbnailStorageKey" text,
      "encryptedFileKey" bytea not null,
      "mimeType" text not null,
      "sizeBytes" integer not null,
      "pageCount" integer,
      "isCoverPhoto" boolean not null default false,
      -- Set when an application first holds the file; applications go only with the account.
      "isSubmitted" boolean not null default false,
      "requestKeyHash" bytea unique,
      "requestContentHash" bytea,
      "uploadedAt" timestamptz(3) not null
    );
    create index on media_files ("ownerId");
    create index on media_files ("vehicleId", "uploadedAt", id) where "vehicleId" is not null;
    create index media_files_unattached on media_files ("uploadedAt")
      where not "isSubmitted" and ("vehicleId" is null or kind in ('license', 'identity'));
    create unique index media_files_one_registration on media_files ("vehicleId")
      where kind = 'registration' and "vehicleId" is not null;

    create table extractions (
      id uuid primary key,
      "mediaFileId" uuid not null unique references media_files on delete cascade,
      status text not null check (status in ('pending', 'done', 'failed')),
      "encryptedFields" bytea,
      error text,
      "detectedKind" text,
      "createdAt" timestamptz(3) not null
    );

    -- Stored objects that no row refers to: deleted files and uploads that have not committed.
    create table file_deletions (
      "storageKey" text primary key,
      "dueAt" timestamptz not null default now()
    );
    create table purge_pauses ("endsAt" timestamptz not null);

    -- A trigger also sees the rows that a cascade deletes.
    create function queue_file_deletions() returns trigger language plpgsql as $$
    begin
      insert into file_deletions ("storageKey")
        select key from deleted_files, unnest(array["storageKey", "thumbnailStorageKey"]) as key
        where key is not null;
      if found then
        perform graphile_worker.add_job('purge_files', max_attempts => 3);
      end if;
      return null;
    end $$;
    create trigger queue_file_deletions after delete on media_files
      referencing old table as deleted_files
      for each statement execute function queue_file_deletions();
  `);
}

export function down(knex) {
  return knex.raw(`
    drop table purge_pauses, file_deletions, extractions, media_files, vehicles;
    drop function queue_file_deletions;
  `);
}
