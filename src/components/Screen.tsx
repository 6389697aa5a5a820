import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";

import { SafeAreaFrame, type SafeAreaFrameProps } from "./SafeAreaFrame";
import { TopBar, type TopBarProps } from "./TopBar";

type ScreenProps = SafeAreaFrameProps & Omit<TopBarProps, "onBack">;

/** A navigator screen with an app bar. Its child is a `ScrollContent` or a virtualized list. */
export function Screen({ title, actions, children, ...frameProps }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <SafeAreaFrame {...frameProps}>
      <TopBar
        title={title}
        actions={actions}
        onBack={isTab ? undefined : () => navigation.goBack()}
      />
      {children}
    </SafeAreaFrame>
  );
}
