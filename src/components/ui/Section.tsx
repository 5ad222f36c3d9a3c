import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Heading } from "./Text";

/** The full-width band whose rounded inner corners make the sections around it read as slabs. */
export function SectionBand(): ReactElement {
  return (
    <View className="pointer-events-none -z-10 -mx-16 -my-24 gap-band bg-well">
      <View className="h-24 rounded-b-card bg-page" />
      <View className="h-24 rounded-t-card bg-page" />
    </View>
  );
}

type SectionProps = PropsWithChildren<{
  title?: string;
  /** Shown opposite the title: a Pill, faint text or a compact Button. */
  trailing?: ReactNode;
  hasBand?: boolean;
  testID?: string;
}>;

export function Section({ title, trailing, hasBand = true, testID, children }: SectionProps): ReactElement {
  return (
    <>
      {hasBand && <SectionBand />}
      <View testID={testID} className="gap-8 py-4">
        {title !== undefined && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-12">
            <Heading className="shrink">{title}</Heading>
            {trailing}
          </View>
        )}
        {children}
      </View>
    </>
  );
}
