import type { ReactElement } from "react";
import { Toggle } from "@/components/ui/Toggle";
import type { Dog } from "@/domain/records/dog";
import { getFirstName } from "@/domain/text";

type FlagToggleProps = { dog: Dog; value: boolean; onChange: (value: boolean) => void };

/** Renders nothing for a dog without a trainer. */
export function FlagToggle({ dog, value, onChange }: FlagToggleProps): ReactElement | null {
  if (dog.trainerId === null || dog.trainerName === null) return null;
  return <Toggle label={`Flag for ${getFirstName(dog.trainerName)}`} value={value} onChange={onChange} />;
}
