import { createRoot } from "react-dom/client";
import { View } from "react-native";

import { createApp } from "../../src/app/createApp";
import { addDebugStandIns } from "../debug/addDebugStandIns";
import type { DebugControl } from "../debug/DebugControl";
import { LOCAL_BACKEND_URL } from "../localBackendUrl";
import { createBrowserHost } from "./createBrowserHost";
import { suppressClickAfterDrag } from "./suppressClickAfterDrag";

declare global {
  interface Window {
    /** Read by the debug panel, which is outside this frame. */
    debugControls?: DebugControl[];
  }
}

const host = createBrowserHost();
const { dependencies, controls } = addDebugStandIns(host.dependencies, LOCAL_BACKEND_URL);
const { App } = createApp(dependencies);
// react-native-web resolves start and end from the nearest `dir` property.
const rootProps = { dir: dependencies.display.getLayoutDirection(), style: { flex: 1 } };

suppressClickAfterDrag();
document.dir = rootProps.dir;
window.debugControls = [...controls, ...host.controls];
createRoot(document.querySelector("#app")!).render(
  <View {...rootProps}>
    <App />
  </View>,
);
