// The entry point of debug builds on a phone or an emulator.
import { type ReactNode, useEffect, useState } from "react";
import { Button, DevSettings, Modal } from "react-native";

import { createApp } from "../src/app/createApp";
import { registerApp } from "../src/app/registerApp";
import { createDeviceDependencies } from "../src/core/platform/device/createDeviceDependencies";
import { addDebugStandIns } from "./debug/addDebugStandIns";
import { DebugPanel } from "./debug/DebugPanel";
import { LOCAL_BACKEND_URL } from "./localBackendUrl";

const { dependencies, controls } = addDebugStandIns(createDeviceDependencies(), LOCAL_BACKEND_URL);
const { App, runtime } = createApp(dependencies);

function DebugApp(): ReactNode {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => DevSettings.addMenuItem("Wakeline debug panel", () => setIsPanelOpen(true)), []);

  return (
    <>
      <App />
      <Modal
        visible={isPanelOpen}
        presentationStyle="pageSheet"
        onRequestClose={() => setIsPanelOpen(false)}
      >
        <DebugPanel controls={controls} />
        <Button title="Close" onPress={() => setIsPanelOpen(false)} />
      </Modal>
    </>
  );
}

registerApp({ App: DebugApp, runtime });
