import { BACKEND_PORT } from "./backend/backendModes";

/** The backend of `npm run dev`. Android reaches it after `adb reverse tcp:8787 tcp:8787`. */
export const LOCAL_BACKEND_URL = `http://127.0.0.1:${BACKEND_PORT}`;
