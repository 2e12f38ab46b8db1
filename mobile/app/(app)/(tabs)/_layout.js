// The tab screens. A phone shows the tab bar below them, and it takes the bottom safe area.
import { Tabs } from "expo-router/js-tabs";

import { TabBar } from "@/components/navigation/TabBar";
import { TABS } from "@/components/navigation/tabs";
import { WithoutInsets } from "@/components/ui";
import { useIsTablet } from "@/hooks/useIsTablet";

export default function TabsLayout() {
  const isTablet = useIsTablet();
  return (
    <Tabs
      tabBar={({ state }) => !isTablet && <TabBar activeName={state.routes[state.index].name} />}
      screenLayout={({ children }) => <WithoutInsets bottom={!isTablet}>{children}</WithoutInsets>}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} />
      ))}
    </Tabs>
  );
}
