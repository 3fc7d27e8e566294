import { ERROR_MESSAGES } from '@mizalla/rules/messages';

/** An error response. `code` and the values of `fieldErrors` are keys of ERROR_MESSAGES. */
export class ApiError extends Error {
  constructor(status, code, { fieldErrors, details, retryAfterSeconds, cause } = {}) {
    super(code, { cause });
    Object.assign(this, { status, code, fieldErrors, details, retryAfterSeconds });
  }

  toResponseBody() {
    const fieldMessages = Object.entries(this.fieldErrors ?? {})
      .filter(([path]) => path !== '')
      .map(([path, code]) => [path, ERROR_MESSAGES[code]]);
    return {
      code: this.code,
      message: ERROR_MESSAGES[this.code],
      fields: fieldMessages.length > 0 ? Object.fromEntries(fieldMessages) : undefined,
      details: this.details,
    };
  }
}

export function createFieldError(status, path, code) {
  return new ApiError(status, code, { fieldErrors: { [path]: code } });
}

export function requireFound(value) {
  if (!value) throw new ApiError(404, 'not_found');
  return value;
}
