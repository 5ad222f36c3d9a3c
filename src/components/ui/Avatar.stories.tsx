import type { ReactElement } from "react";
import { Avatar } from "./Avatar";

export default { title: "UI/Avatar" };

export function Variants(): ReactElement {
  return (
    <>
      <Avatar icon="walk" />
      <Avatar name="Biscuit" />
      <Avatar icon="paw" tone="action" />
    </>
  );
}
