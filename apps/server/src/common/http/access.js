import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';

/** Every route declares one of the rules below. AccessGuard refuses a route that has none. */
export const ACCESS_RULE = Symbol('accessRule');

export const AllowAnyone = () => SetMetadata(ACCESS_RULE, 'anyone');
export const AllowUsers = () => applyDecorators(SetMetadata(ACCESS_RULE, 'user'), ApiBearerAuth());
export const AllowReviewers = () =>
  applyDecorators(SetMetadata(ACCESS_RULE, 'reviewer'), ApiBearerAuth());
