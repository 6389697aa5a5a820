export { CallerAvatar } from "./components/CallerAvatar";
export { CallerRow } from "./components/CallerRow";
export { getCallerName, getCallerRole } from "./services/callerTexts";
