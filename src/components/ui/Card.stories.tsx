import type { ReactElement } from "react";
import { Card } from "./Card";
import { Text } from "./Text";

export default { title: "UI/Card" };

export function Tones(): ReactElement {
  return (
    <>
      <Card tone="hero">
        <Text variant="title" color="spark">
          3 of 7 done
        </Text>
      </Card>
      <Card>
        <Text>Lies down without a cue in 4 of 5 tries.</Text>
      </Card>
      <Card tone="caution">
        <Text color="caution">Got up when the doorbell rang.</Text>
      </Card>
    </>
  );
}
