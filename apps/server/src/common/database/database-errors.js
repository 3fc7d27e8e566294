const NETWORK_ERROR_CODES = /^(ECONN\w+|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;

// Connection exception, insufficient resources, operator intervention, a read-only standby, and a
// database that accepts no connections.
const UNAVAILABLE_SQL_STATES = /^((08|53|57)\w{3}|25006|55000)$/;

// pg gives these errors no code.
const LOST_CONNECTION_MESSAGES = /Connection (terminated|ended)|not queryable|timeout expired/;

export function isDatabaseUnavailable(error) {
  return (
    error.name === 'KnexTimeoutError' ||
    error.syscall === 'connect' ||
    NETWORK_ERROR_CODES.test(error.code) ||
    UNAVAILABLE_SQL_STATES.test(error.code) ||
    LOST_CONNECTION_MESSAGES.test(error.message)
  );
}

export function isForeignKeyViolation(error) {
  return error.code === '23503';
}
