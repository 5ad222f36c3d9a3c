import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Heading, Text } from "@/components/ui/Text";
import { useToday } from "@/device/clock";
import type { MedicationDifference } from "@/domain/records/invite";
import { describeRoutineItem } from "@/domain/routine/describeRoutine";
import { joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { InviteFrame } from "./InviteFrame";

type MedicationEntryProps = { label: string; item: MedicationDifference["ownerItem"] };

function MedicationEntry({ label, item }: MedicationEntryProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday(useCurrentUser().profile.timezone);
  return (
    <View>
      <Text variant="label" color="faint">
        {label}
      </Text>
      <Text>{item ? describeRoutineItem(item, today, formatter) : "Not on your list"}</Text>
    </View>
  );
}

type MedicationReviewProps = { differences: MedicationDifference[]; onDone: () => void };

/** Shown after a merge, when the trainer had listed medication differently from the owner. */
export function MedicationReview({ differences, onDone }: MedicationReviewProps): ReactElement {
  return (
    <InviteFrame footer={<Button label="Go to Today" onPress={onDone} />}>
      <Heading variant="title">Check the medication</Heading>
      <Banner
        tone="caution"
        message="The training plan is added. Your trainer had listed medication differently, and we kept your list as it was. If you're unsure which is right, ask your vet."
      />
      {differences.map(({ dogName, trainerItem, ownerItem }, index) => (
        <Card key={index}>
          <Heading level={3} variant="strong">
            {joinDetails([trainerItem.title, dogName])}
          </Heading>
          <MedicationEntry label="Your list" item={ownerItem} />
          <MedicationEntry label="Your trainer's list" item={trainerItem} />
        </Card>
      ))}
    </InviteFrame>
  );
}
