import { Dependencies, Injectable } from '@nestjs/common';
import { VehiclesService } from '../vehicles/vehicles.service.js';
import { ApplicationsService } from './applications.service.js';

function getSubmittedDocument(application, kind) {
  return application
    ? { media: application.documents[kind], fields: application.applicantData[kind] }
    : null;
}

/** A registration that was never submitted has no confirmed fields; the client extracts them. */
function getVehicleRegistration(vehicle) {
  return vehicle.registration && { media: vehicle.registration, fields: null };
}

@Injectable()
@Dependencies(ApplicationsService, VehiclesService)
export class ReusableDocumentsService {
  constructor(applications, vehicles) {
    this.applications = applications;
    this.vehicles = vehicles;
  }

  async findReusableDocuments(ownerId, vehicleId) {
    const latestApplication = await this.#findLatestApplication(ownerId);
    return {
      license: getSubmittedDocument(latestApplication, 'license'),
      registration: vehicleId ? await this.#findLatestRegistration(ownerId, vehicleId) : null,
      identity: getSubmittedDocument(latestApplication, 'identity'),
    };
  }

  async #findLatestRegistration(ownerId, vehicleId) {
    const attached = getVehicleRegistration(await this.vehicles.getVehicle(ownerId, vehicleId));
    const submitted = getSubmittedDocument(
      await this.#findLatestApplication(ownerId, vehicleId),
      'registration',
    );
    if (!attached || !submitted) return attached ?? submitted;
    return new Date(attached.media.uploadedAt) > submitted.media.uploadedAt ? attached : submitted;
  }

  async #findLatestApplication(ownerId, vehicleId) {
    const { items } = await this.applications.listApplications(ownerId, { vehicleId, limit: 1 });
    return items[0];
  }
}
