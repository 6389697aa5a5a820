import { createRoot } from "react-dom/client";

import { DebugPanel } from "../debug/DebugPanel";

const phoneFrame = document.querySelector("iframe")!;
const root = createRoot(document.querySelector("#debug-panel")!);

function renderPanel(): void {
  root.render(<DebugPanel controls={phoneFrame.contentWindow?.debugControls ?? []} />);
}

phoneFrame.addEventListener("load", renderPanel);
renderPanel();
