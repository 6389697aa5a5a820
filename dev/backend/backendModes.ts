export const BACKEND_PORT = 8787;

/** `PUT` with the JSON body `{ "mode": ... }` sets the mode, and `GET` returns that body. */
export const BACKEND_MODE_PATH = "/debug/mode";

/**
 * How the fake call server treats a call: `delay` opens it after the app's timeout, `refuse`
 * answers 429, `drop` cuts the socket after 2 s, and `error` reports an AI failure.
 */
export const BACKEND_MODES = ["normal", "delay", "refuse", "drop", "error"] as const;

export type BackendMode = (typeof BACKEND_MODES)[number];
