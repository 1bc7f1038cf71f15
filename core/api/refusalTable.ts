type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;

/** Each code's HTTP status and its message for API clients. The app translates the code. */
export type RefusalTable = Record<string, readonly [status: RefusalStatus, message: string]>;
