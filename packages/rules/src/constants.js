export const APPLICATION_STATUSES = ['under_review', 'accepted', 'rejected'];
export const INSURANCE_TYPES = ['comprehensive', 'third_party'];
export const VEHICLE_USAGES = ['private', 'commercial'];
export const DOCUMENT_KINDS = ['license', 'registration', 'identity'];
export const MEDIA_KINDS = ['vehicle_photo', ...DOCUMENT_KINDS];
export const PUSH_PLATFORMS = ['ios', 'android', 'web'];

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_VEHICLE_PHOTO_COUNT = 8;
export const MAX_COVERAGE_ROW_COUNT = 50;
export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const EXTRACTION_TIMEOUT_MS = 30_000;

/** An extracted field below this confidence is highlighted until the user checks it. */
export const CONFIDENCE_THRESHOLD = 0.7;
