export const REQUEST_TIMEOUT_MS = 20_000;
/** Data older than this is refetched when a screen opens or the app returns to the foreground. */
export const STALE_DATA_AGE_MS = 30_000;
/** How often the date, the session expiry and the unconfirmed actions are checked. */
export const POLL_INTERVAL_MS = 10_000;

export const DEFAULT_RANGE_DAYS = 7;
export const MAX_RANGE_DAYS = 90;
/** Reads that need a whole period (search, totals, "Select all") stop past this row count. */
export const MAX_PERIOD_ROW_COUNT = 10_000;
export const MAX_PERIOD_PAGE_COUNT = 1_000;
export const MAX_OFFLINE_CACHE_BYTES = 500_000;
export const MAX_SNAPSHOT_ROW_COUNT = 300;

/** An action with an unknown outcome is offered again once a read begun this long after it shows no change. */
export const UNCONFIRMED_ACTION_HOLD_MS = 120_000;
export const MAX_BATCH_SIZE = 200;
export const DUPLICATE_LOOKBACK_DAYS = 7;

export const SUMMARY_PAST_DAYS = 60;
export const SUMMARY_FUTURE_DAYS = 30;

export const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;
export const MAX_SERVER_URL_LENGTH = 2_048;
export const MAX_CREDENTIAL_LENGTH = 1_024;
/** Used when a 429 has no `Retry-After` header. */
export const DEFAULT_RETRY_AFTER_SECONDS = 30;
export const VERIFICATION_CODE_LENGTH = 6;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CLOCK_SKEW_MS = 30_000;
export const APP_LOCK_TIMEOUT_MS = 300_000;

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const PIX_SYNC_COOLDOWN_MS = 10_000;

export const MIN_REASON_LENGTH = 5;
export const MAX_REASON_LENGTH = 500;
export const MAX_ATTACHMENT_BYTES = 100_000_000;
