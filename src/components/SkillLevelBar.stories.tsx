import type { ReactElement } from "react";
import { SkillLevelBar } from "./SkillLevelBar";

export default { title: "Shared/SkillLevelBar" };

export function Default(): ReactElement {
  return <SkillLevelBar title="Sit" level={3} />;
}
