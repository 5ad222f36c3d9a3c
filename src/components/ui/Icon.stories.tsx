import type { ReactElement } from "react";
import { Icon } from "./Icon";

export default { title: "UI/Icon" };

export function Sizes(): ReactElement {
  return (
    <>
      <Icon name="paw" size="small" />
      <Icon name="paw" />
      <Icon name="paw" size="large" />
    </>
  );
}
