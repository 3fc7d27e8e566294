import { Catch, HttpException } from '@nestjs/common';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/database-errors.js';
import { ApiError } from './api-error.js';

function convertToApiError(error) {
  if (error instanceof ApiError) return error;

  const status = error instanceof HttpException ? error.getStatus() : error.statusCode;
  if (status === 404) return new ApiError(404, 'not_found');
  if (status === 413) return new ApiError(413, 'request_too_large');
  if (status >= 400 && status < 500) return new ApiError(400, 'invalid_input');

  // The referenced row was deleted while the request ran.
  if (isForeignKeyViolation(error)) return new ApiError(404, 'not_found');
  if (isDatabaseUnavailable(error)) return new ApiError(503, 'service_unavailable');
  return new ApiError(500, 'internal_error');
}

export function sendError(error, request, reply) {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, 'request failed');
  if (apiError.retryAfterSeconds) reply.header('Retry-After', apiError.retryAfterSeconds);
  reply
    .status(apiError.status)
    .header('Cache-Control', 'no-store')
    .type('application/json')
    .send(apiError.toResponseBody());
}

@Catch()
export class ApiErrorFilter {
  catch(error, host) {
    const http = host.switchToHttp();
    sendError(error, http.getRequest(), http.getResponse());
  }
}
