/** In Unicode code points. */
export const MAX_TEXT_LENGTH = 5000;
export const MAX_RECENT_LANGUAGE_COUNT = 5;

export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 25_000_000;

export const MIN_CLIP_DURATION_MS = 500;
export const MAX_CLIP_DURATION_MS = 60_000;
/** Holds 60 s of 48 kHz stereo 32-bit WAV. */
export const MAX_AUDIO_BYTES = 24 * 1024 * 1024;
export const MAX_POLL_TIMEOUT_MS = 1000;

export const REQUEST_TIMEOUT_MS = 20_000;
