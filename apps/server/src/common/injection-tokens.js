export const SETTINGS = Symbol('settings');
export const DATABASE = Symbol('database');
export const KEYRING = Symbol('keyring');
export const LOGGER = Symbol('logger');

/**
 * @typedef {object} Clock
 * @property {() => Date} getCurrentTime
 */
export const CLOCK = Symbol('clock');

/**
 * @typedef {object} Mailer
 * @property {(mail: {to, subject, text, html?, replyTo?, id?}) => Promise<void>} sendMail Mails
 *   with the same `id` share a Message-ID. The rejection has `isRecipientRejected` when the mail
 *   server refuses the address permanently.
 */
export const MAILER = Symbol('mailer');

/**
 * @typedef {object} FileStore
 * @property {(key: string, bytes: Buffer) => Promise<void>} putFile Atomic and durable.
 * @property {(key: string) => Promise<Buffer>} getFile Rejects if `key` is absent.
 * @property {(key: string) => Promise<void>} deleteFile Succeeds if `key` is absent.
 */
export const FILE_STORE = Symbol('fileStore');

/**
 * @typedef {object} DocumentReader
 * @property {(request: {kind, bytes, mimeType, today, signal}) => Promise<{fields, detectedKind}>}
 *   readDocument `fields` maps a key to `{value, confidence}`. `detectedKind` is null for a picture
 *   that is no document. Rejects on failure or when `signal` aborts.
 * @property {() => Promise<void>} close
 */
export const DOCUMENT_READER = Symbol('documentReader');

/**
 * Null when the operator has no gateway.
 * @typedef {object} PushGateway
 * @property {(push: {token, platform, notification}) => Promise<void>} sendPush The rejection has
 *   `isRecipientRejected` when `token` is no longer registered.
 */
export const PUSH_GATEWAY = Symbol('pushGateway');
