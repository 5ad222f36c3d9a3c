import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { TabBar, type Tab } from "@/components/ui/TabBar";
import { TabScene } from "./TabScene";

const FAMILY_TABS: Tab[] = [
  { name: "today", label: "Today", icon: "calendar-check" },
  { name: "plan", label: "Plan", icon: "clipboard-text-outline" },
  { name: "progress", label: "Progress", icon: "chart-line" },
  { name: "household", label: "Household", icon: "account-group-outline" },
];

const TRAINER_TABS: Tab[] = [
  { name: "home", label: "Home", icon: "home-outline" },
  { name: "clients", label: "Clients", icon: "dog" },
  { name: "sessions", label: "Sessions", icon: "calendar-blank-outline" },
  { name: "methodology", label: "Methodology", icon: "book-open-variant" },
];

function TabLayout({ tabs }: { tabs: Tab[] }): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs}
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

export function FamilyTabLayout(): ReactElement {
  return <TabLayout tabs={FAMILY_TABS} />;
}

export function TrainerTabLayout(): ReactElement {
  return <TabLayout tabs={TRAINER_TABS} />;
}
