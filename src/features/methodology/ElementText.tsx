import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { ElementContent } from "@/domain/records/element";
import { StepRow } from "../exercise/ExerciseInstructions";
import { LabeledCard } from "../tasks/LabeledCard";

/** The body, steps and success criteria, set as a family sees them. */
export function ElementText({
  content: { body, steps, successCriteria },
}: {
  content: ElementContent;
}): ReactElement {
  return (
    <>
      {body !== "" && <Text color="soft">{body}</Text>}
      {steps.length > 0 && (
        <View>
          {steps.map((step, index) => (
            <StepRow key={index} stepIndex={index} text={step} currentStepLabel={null} />
          ))}
        </View>
      )}
      <LabeledCard icon="flag-checkered" label="Success looks like" text={successCriteria} />
    </>
  );
}
