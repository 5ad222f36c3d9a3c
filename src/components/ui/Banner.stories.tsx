import type { ReactElement } from "react";
import { Banner, ErrorBanner } from "./Banner";

export default { title: "UI/Banner" };

export function Tones(): ReactElement {
  return (
    <>
      <Banner message="Calendar apps refresh slowly." />
      <Banner tone="good" message="Invite sent." />
      <Banner tone="caution" message="This dose was logged twice." />
      <ErrorBanner message="That link has expired." />
    </>
  );
}
