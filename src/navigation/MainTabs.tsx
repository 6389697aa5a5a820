import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { renderScreenLayout } from "./renderScreenLayout";
import { TabBar, TABS } from "./TabBar";
import type { TabParamList, TabScreens } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs({ screens }: { screens: TabScreens }): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(
        ({ name }) =>
          screens[name] && <Tab.Screen key={name} name={name} component={screens[name]} />,
      )}
    </Tab.Navigator>
  );
}
