import type { ReactElement } from "react";
import { View } from "react-native";
import { action } from "storybook/actions";
import { Avatar } from "./Avatar";
import { Pill } from "./Pill";
import { Row } from "./Row";

export default { title: "UI/Row" };

export function Variants(): ReactElement {
  return (
    <View>
      <Row icon="walk" title="Midday walk" subtitle="12:30 · 30 min" onPress={action("press")} />
      <Row icon="paw" title="Settle on mat" role="checkbox" isSelected onPress={action("press")} />
      <Row
        leading={<Avatar name="Mochi" />}
        title="Mochi"
        subtitle="Tanaka · 7 of 7"
        trailing={<Pill label="100%" tone="good" />}
      />
    </View>
  );
}
