import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { Dependencies, Injectable } from '@nestjs/common';
import { CLOCK, DATABASE } from '../common/injection-tokens.js';
import { ExtractionsService } from '../extractions/extractions.service.js';

@Injectable()
@Dependencies(DATABASE, CLOCK, ExtractionsService)
export class ReviewDetailsService {
  constructor(database, clock, extractions) {
    this.database = database;
    this.clock = clock;
    this.extractions = extractions;
  }

  /** Records that the reviewer opened `application`, and returns what only reviewers see of it. */
  async openForReview(reviewerId, application) {
    const { id: applicationId, ownerId, vehicleId, vehicle, documents } = application;
    await this.database('review_accesses').insert({
      applicationId,
      reviewerId,
      openedAt: this.clock.getCurrentTime(),
    });

    const extractions = await this.extractions.findExtractions(
      Object.values(documents).map((file) => file.id),
    );
    const otherOwnersVehicle = await this.database('vehicles')
      .where({ vin: vehicle.vin })
      .whereNot({ ownerId })
      .first('id');
    const existingPolicies = await this.database('policies')
      .where({ vehicleId })
      .whereNot({ applicationId })
      .select('id', 'type', 'startDate', 'endDate')
      .orderBy('endDate');
    return {
      extractions: Object.fromEntries(
        DOCUMENT_KINDS.map((kind) => [kind, extractions.get(documents[kind].id) ?? null]),
      ),
      isVinRegisteredToOtherOwner: otherOwnersVehicle !== undefined,
      existingPolicies,
    };
  }
}
