import { Readable } from 'node:stream';
import { MAX_PAGE_SIZE } from '@mizalla/rules/constants';
import { Dependencies, Injectable } from '@nestjs/common';
import { ZipFile } from 'yazl';
import { ApplicationsService } from '../applications/applications.service.js';
import { DATABASE } from '../common/injection-tokens.js';
import { ExtractionsService } from '../extractions/extractions.service.js';
import { FileContentsService } from '../media/file-contents.service.js';
import { getFileName } from '../media/file-types.js';
import { presentMediaFile } from '../media/media-file.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PoliciesService } from '../policies/policies.service.js';
import { SupportService } from '../support/support.service.js';
import { UsersService } from '../users/users.service.js';
import { VehiclesService } from '../vehicles/vehicles.service.js';

async function collectAllPages(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

function getArchivePath(file) {
  return `files/${getFileName(file)}`;
}

@Injectable()
@Dependencies(
  DATABASE,
  UsersService,
  VehiclesService,
  ApplicationsService,
  PoliciesService,
  NotificationsService,
  SupportService,
  ExtractionsService,
  FileContentsService,
)
export class DataExportService {
  constructor(
    database,
    users,
    vehicles,
    applications,
    policies,
    notifications,
    support,
    extractions,
    fileContents,
  ) {
    this.database = database;
    this.users = users;
    this.vehicles = vehicles;
    this.applications = applications;
    this.policies = policies;
    this.notifications = notifications;
    this.support = support;
    this.extractions = extractions;
    this.fileContents = fileContents;
  }

  /** Returns a zip stream of data.json and the user's files, with one file in memory at a time. */
  async createArchive(userId) {
    const files = await this.database('media_files')
      .where({ ownerId: userId })
      .orderBy('uploadedAt');
    const records = await this.#collectRecords(userId, files);

    const archive = new ZipFile();
    // An unreadable file aborts the download, so an incomplete archive never looks complete.
    archive.on('error', (error) => archive.outputStream.destroy(error));
    archive.addBuffer(Buffer.from(JSON.stringify(records, null, 2)), 'data.json');
    for (const file of files) {
      archive.addReadStreamLazy(getArchivePath(file), { compressionLevel: 1 }, (callback) => {
        this.fileContents
          .readContents(file)
          .then((bytes) => callback(null, Readable.from(bytes)), callback);
      });
    }
    archive.end();
    return archive.outputStream;
  }

  async #collectRecords(userId, files) {
    const extractions = await this.extractions.findExtractions(files.map((file) => file.id));
    return {
      user: await this.users.getUser(userId),
      vehicles: await collectAllPages(async (page) =>
        JSON.parse(await this.vehicles.listVehiclesAsJson(userId, page)),
      ),
      applications: await collectAllPages((page) =>
        this.applications.listApplications(userId, page),
      ),
      policies: await collectAllPages((page) => this.policies.listPolicies(userId, page)),
      notifications: await collectAllPages((page) =>
        this.notifications.listNotifications(userId, page),
      ),
      supportTickets: await this.support.listTickets(userId),
      files: files.map((file) => ({
        ...presentMediaFile(file),
        path: getArchivePath(file),
        extraction: extractions.get(file.id) ?? null,
      })),
    };
  }
}
