import type { ReactElement } from "react";
import { Pill } from "./Pill";
import { Row } from "./Row";
import { Section } from "./Section";

export default { title: "UI/Section" };

export function TwoSlabs(): ReactElement {
  return (
    <>
      <Section title="Free 12:30–13:15" hasBand={false} trailing={<Pill label="15 min left" />}>
        <Row icon="walk" title="Midday walk" />
      </Section>
      <Section title="Free 18:00–18:30">
        <Row icon="paw" title="Settle on mat" />
      </Section>
    </>
  );
}
