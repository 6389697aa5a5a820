export const TRIAL_DAY_COUNT = 7;
export const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * 86_400_000;

export const MAX_DAILY_CALL_COUNT = 3;
/** Counted from the `open` message. */
export const MAX_CALL_DURATION_MS = 300_000;
/** The time from the start of a live call attempt within which `open` must arrive. */
export const CALL_OPEN_TIMEOUT_MS = 5_000;

export const HEARTBEAT_INTERVAL_MS = 400;
/** Short enough that recorded lines take over within 2 s of the last frame. */
export const STALL_TIMEOUT_MS = 1_750;
export const KEEP_ALIVE_INTERVAL_MS = 5_000;

export const CALL_INPUT_SAMPLE_RATE_HZ = 16_000;
/** Applies to each frame that the app sends. It holds one second of microphone audio. */
export const MAX_FRAME_BYTES = 32_000;

export const MAX_FIRST_NAME_LENGTH = 40;
