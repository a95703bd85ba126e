/** The database could not be reached, or its connection was lost. A commit in flight may or may not have landed. */
export class DatabaseUnavailableError extends Error {}
