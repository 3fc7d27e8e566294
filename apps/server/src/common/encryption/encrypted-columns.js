/**
 * Every encrypted column. Keyring takes these descriptors, so key rotation cannot miss a column.
 * A `blindIndex` is a keyed hash of part of the value, for equality search.
 */
export const ENCRYPTED_COLUMNS = {
  email: {
    table: 'users',
    column: 'encryptedEmail',
    blindIndex: { column: 'emailHash', getText: (email) => email },
  },
  profile: { table: 'users', column: 'encryptedProfile' },
  fileKey: { table: 'media_files', column: 'encryptedFileKey' },
  extractedFields: { table: 'extractions', column: 'encryptedFields' },
  applicant: {
    table: 'applications',
    column: 'encryptedApplicant',
    blindIndex: { column: 'nationalIdHash', getText: (applicant) => applicant.nationalId },
  },
  applicantData: { table: 'applications', column: 'encryptedApplicantData' },
  rejectionReason: { table: 'applications', column: 'encryptedRejectionReason' },
  ticketContent: { table: 'support_tickets', column: 'encryptedContent' },
};
