/** A mistake in a setting or command. Its message holds no secret and is printed as it is. */
export class OperatorError extends Error {}
