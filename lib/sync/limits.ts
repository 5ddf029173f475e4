/** The server's limit on the items of one batch request. */
export const MAX_BATCH_SIZE = 500;

// A transaction writes at most one chunk a downloaded rep and two more keys a session. These two
// limits keep it under AsyncStorage's 999 keys.
export const CHANGES_PAGE_SIZE = 500;
export const MAX_SESSIONS_PER_TRANSACTION = 200;
