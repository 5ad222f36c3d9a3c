import type { ReactElement } from "react";
import { Card } from "./Card";
import { ProgressBar } from "./ProgressBar";

export default { title: "UI/ProgressBar" };

export function Variants(): ReactElement {
  return (
    <>
      <ProgressBar label="Proposals reviewed" fraction={0.7} />
      <Card tone="hero">
        <ProgressBar label="Tasks done" fraction={0.4} isOnHero />
      </Card>
    </>
  );
}
