import type { ReactNode } from "react";

import { AppModal, type AppModalProps } from "./AppModal";
import { SafeAreaFrame } from "./SafeAreaFrame";
import { TopBar } from "./TopBar";

/** A full-screen picker that returns its result to the form that opened it. */
export function ModalScreen({ title, onClose, children }: AppModalProps): ReactNode {
  return (
    <AppModal title={title} onClose={onClose}>
      <SafeAreaFrame>
        <TopBar title={title} onBack={onClose} />
        {children}
      </SafeAreaFrame>
    </AppModal>
  );
}
