import type { ReactElement } from "react";
import { Heading, Text } from "./Text";

export default { title: "UI/Text" };

export function Scale(): ReactElement {
  return (
    <>
      <Heading variant="display">Biscuit</Heading>
      <Heading variant="title">Here is your Thursday</Heading>
      <Heading>Skills</Heading>
      <Text variant="strong">Settle on mat</Text>
      <Text variant="label">Duration</Text>
      <Text>Mark and treat any look at the mat.</Text>
      <Text variant="detail" color="faint">
        07:30 · Done by Sam
      </Text>
      <Text variant="caption" color="soft">
        Dashed: rest day
      </Text>
    </>
  );
}
