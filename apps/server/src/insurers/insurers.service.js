import { Dependencies, Injectable } from '@nestjs/common';
import { fetchPage } from '../common/database/pagination.js';
import { requireFound } from '../common/http/api-error.js';
import { DATABASE, SETTINGS } from '../common/injection-tokens.js';

const INSURER_COLUMNS = ['id', 'name', 'supportPhone', 'supportEmail', 'logoKey', 'createdAt'];

@Injectable()
@Dependencies(DATABASE, SETTINGS)
export class InsurersService {
  constructor(database, settings) {
    this.database = database;
    this.settings = settings;
  }

  async listInsurers(pageQuery) {
    const query = this.database('insurers').select(INSURER_COLUMNS);
    const page = await fetchPage(query, {
      ...pageQuery,
      timeColumn: 'createdAt',
      direction: 'asc',
    });
    return { ...page, items: page.items.map((row) => this.#presentInsurer(row)) };
  }

  /** Returns a Map from id to Insurer. */
  async findInsurers(insurerIds) {
    const rows = await this.database('insurers').whereIn('id', insurerIds).select(INSURER_COLUMNS);
    return new Map(rows.map((row) => [row.id, this.#presentInsurer(row)]));
  }

  async getLogo(insurerId) {
    const insurer = await this.database('insurers').where({ id: insurerId }).first('logo');
    return requireFound(insurer?.logo);
  }

  #presentInsurer({ id, name, supportPhone, supportEmail, logoKey }) {
    // logoKey is a hash of the logo, so a changed logo gets a new URL.
    const logoUrl = logoKey && `${this.settings.publicUrl}/insurers/${id}/logo?version=${logoKey}`;
    return { id, name, logoKey, logoUrl, supportPhone, supportEmail };
  }
}
