import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext, useEffect } from "react";
import { Keyboard, Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { IsCoveredContext } from "../hooks/useIsScreenVisible";

export interface AppModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Is open while mounted. A system modal draws above everything, so it hides during a ring. */
export function AppModal({ title, onClose, children }: AppModalProps): ReactNode {
  const isCovered = useContext(IsCoveredContext);

  // On Android, the keyboard of the form underneath would cover a sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      aria-label={title}
      visible={!isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <BottomTabBarHeightContext value={undefined}>
        <GestureHandlerRootView onAccessibilityEscape={onClose}>{children}</GestureHandlerRootView>
      </BottomTabBarHeightContext>
    </Modal>
  );
}
