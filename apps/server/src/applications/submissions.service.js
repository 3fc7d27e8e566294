import { randomInt, randomUUID } from 'node:crypto';
import { getRiyadhDate } from '@mizalla/rules/dates';
import { createApplicationSchema } from '@mizalla/rules/schemas';
import { Dependencies, Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit/object';
import {
  createRequestHashes,
  findEarlierResult,
  hashRequestKey,
} from '../common/database/idempotency.js';
import { runWithOwnerLock } from '../common/database/lock-owner.js';
import { ENCRYPTED_COLUMNS } from '../common/encryption/encrypted-columns.js';
import { ApiError } from '../common/http/api-error.js';
import { parseInput } from '../common/http/parse-input.js';
import { CLOCK, DATABASE, KEYRING } from '../common/injection-tokens.js';
import { getReferencedFile } from '../media/media-file.js';
import { VEHICLE_FACT_FIELDS } from '../vehicles/vehicle-queries.js';
import { VehiclesService } from '../vehicles/vehicles.service.js';
import { StatusChangesService } from './status-changes.service.js';

// Omits 0, 1, I, L and O, which are confused when a reference is read aloud or typed.
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const REFERENCE_LENGTH = 6;

function generateReference() {
  const pickCharacter = () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)];
  return `APP-${Array.from({ length: REFERENCE_LENGTH }, pickCharacter).join('')}`;
}

async function insertWithUniqueReference(transaction, columns) {
  while (true) {
    const [application] = await transaction('applications')
      .insert({ ...columns, reference: generateReference() }, '*')
      .onConflict('reference')
      .ignore();
    if (application) return application;
  }
}

function checkVehicleEligibility(vehicle, type) {
  const openApplication = vehicle.openApplications.find((application) => application.type === type);
  if (openApplication) {
    throw new ApiError(409, 'application_already_open', {
      details: { applicationId: openApplication.id },
    });
  }
  if (type === 'comprehensive' && vehicle.valueSar === null) {
    throw new ApiError(422, 'vehicle_value_required');
  }
}

async function attachDocuments(transaction, applicationId, mediaFileIds) {
  await transaction('application_documents').insert(
    mediaFileIds.map((mediaFileId) => ({ applicationId, mediaFileId })),
  );
  await transaction('media_files')
    .whereIn('id', mediaFileIds)
    .where({ isSubmitted: false })
    .update({ isSubmitted: true });
}

@Injectable()
@Dependencies(DATABASE, KEYRING, CLOCK, VehiclesService, StatusChangesService)
export class SubmissionsService {
  constructor(database, keyring, clock, vehicles, statusChanges) {
    this.database = database;
    this.keyring = keyring;
    this.clock = clock;
    this.vehicles = vehicles;
    this.statusChanges = statusChanges;
  }

  /** Validates the request `body` and returns the application's id. */
  async submitApplication(ownerId, body, idempotencyKey) {
    const input = parseInput(
      createApplicationSchema,
      body,
      await this.#getSubmissionDate(ownerId, idempotencyKey),
    );
    const requestHashes = createRequestHashes(ownerId, idempotencyKey, input);

    return runWithOwnerLock(this.database, ownerId, async (transaction, owner) => {
      const earlierApplication = await findEarlierResult(
        transaction('applications'),
        requestHashes,
      );
      if (earlierApplication) return earlierApplication.id;

      const vehicle = await this.vehicles.getVehicle(ownerId, input.vehicleId, transaction);
      for (const [kind, id] of Object.entries(input.documents)) {
        await getReferencedFile(transaction, { path: `documents.${kind}`, id, ownerId, kind });
      }
      const profile = this.keyring.decryptColumn(ENCRYPTED_COLUMNS.profile, owner);
      if (!profile) throw new ApiError(422, 'profile_incomplete');
      checkVehicleEligibility(vehicle, input.type);

      const columns = { ...this.#buildColumns(input, { vehicle, profile }), ...requestHashes };
      const application = await insertWithUniqueReference(transaction, columns);
      await attachDocuments(transaction, application.id, Object.values(input.documents));
      await this.statusChanges.recordStatusChange(transaction, application);
      return application.id;
    });
  }

  /** A repeat is validated as of its first submission, since its start date may have passed. */
  async #getSubmissionDate(ownerId, idempotencyKey) {
    const earlierApplication =
      idempotencyKey &&
      (await this.database('applications')
        .where({ requestKeyHash: hashRequestKey(ownerId, idempotencyKey) })
        .first('submittedAt'));
    return getRiyadhDate(earlierApplication?.submittedAt ?? this.clock.getCurrentTime());
  }

  /** Copies `vehicle` and `profile`, so later edits cannot change a submitted application. */
  #buildColumns({ type, requestedStart, applicantData }, { vehicle, profile }) {
    const id = randomUUID();
    const submittedAt = this.clock.getCurrentTime();
    return {
      id,
      ownerId: vehicle.ownerId,
      vehicleId: vehicle.id,
      type,
      requestedStart,
      vehicle: pick(vehicle, VEHICLE_FACT_FIELDS),
      ...this.keyring.encryptColumn(ENCRYPTED_COLUMNS.applicant, id, profile),
      ...this.keyring.encryptColumn(ENCRYPTED_COLUMNS.applicantData, id, applicantData),
      consentAt: submittedAt,
      submittedAt,
    };
  }
}
