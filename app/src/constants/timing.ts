/** A call that takes longer than this offers a retry. */
export const SLOW_CALL_MS = 10_000;
/** A call that takes longer than this counts as unanswered. */
export const CALL_TIMEOUT_MS = 45_000;
/** An archive of years of activities takes a while, in either direction. */
export const FILE_TIMEOUT_MS = 3_600_000;
/** What a busy server asks for in `Retry-After`. */
export const BUSY_PAUSE_MS = 2_000;
/** How long an answer is shown without asking again. */
export const FRESH_MS = 30_000;
