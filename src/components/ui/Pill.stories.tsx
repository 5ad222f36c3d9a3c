import type { ReactElement } from "react";
import { View } from "react-native";
import { Pill } from "./Pill";

export default { title: "UI/Pill" };

export function Tones(): ReactElement {
  return (
    <View className="items-start gap-8">
      <Pill label="On paper" />
      <Pill label="86%" tone="good" />
      <Pill label="12-day streak" icon="fire" tone="spark" />
      <Pill label="No free time" icon="clock-alert-outline" tone="caution" />
    </View>
  );
}
