import type { ReactElement } from "react";
import { BrandMark } from "./BrandMark";
import { Card } from "./ui/Card";

export default { title: "Shared/BrandMark" };

export function Default(): ReactElement {
  return (
    <Card tone="hero" className="items-center">
      <BrandMark size={160} />
    </Card>
  );
}
