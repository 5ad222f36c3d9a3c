import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { EmptyState } from "@/components/ui/EmptyState";
import { FieldFrame, type InputProps } from "@/components/ui/FieldFrame";
import { Row } from "@/components/ui/Row";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { Summary } from "@/domain/records/progress";
import { sortByTitle } from "@/domain/sorting";
import { matchesSearch } from "@/domain/typedInput";

const MAX_OPTION_COUNT = 25;

type DogSheetProps = { summaries: Summary[]; onPick: (dogId: string) => void; onClose: () => void };

function DogSheet({ summaries, onPick, onClose }: DogSheetProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const options = sortByTitle(
    summaries
      .filter(({ dogName, householdName }) => matchesSearch(`${dogName} ${householdName}`, searchText))
      .map(({ id, dogName, householdName }) => ({ id, title: dogName, subtitle: householdName })),
  );
  return (
    <Sheet title="Which dog?" onClose={onClose}>
      <SearchField label="Search dogs and families" value={searchText} onChange={setSearchText} />
      <View>
        {options.slice(0, MAX_OPTION_COUNT).map(({ id, title, subtitle }) => (
          <Row
            key={id}
            leading={<Avatar name={title} />}
            title={title}
            subtitle={subtitle}
            onPress={() => onPick(id)}
          />
        ))}
      </View>
      {options.length === 0 && <EmptyState icon="magnify" message="No client matches that search." />}
      {options.length > MAX_OPTION_COUNT && (
        <Text variant="detail" color="faint" className="text-center">
          {`Search to find the other ${options.length - MAX_OPTION_COUNT}.`}
        </Text>
      )}
    </Sheet>
  );
}

export function ClientDogField({
  summaries,
  label,
  error,
  value,
  onChange,
}: InputProps<string> & { summaries: Summary[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = summaries.find(({ id }) => id === value);

  function pickDog(dogId: string): void {
    setIsOpen(false);
    onChange(dogId);
  }

  return (
    <FieldFrame label={label} error={error}>
      <View className="rounded-field bg-well px-12">
        <Row
          leading={
            selected ? <Avatar tone="page" name={selected.dogName} /> : <Avatar tone="page" icon="dog" />
          }
          title={selected?.dogName ?? "Choose a dog"}
          subtitle={selected?.householdName}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && <DogSheet summaries={summaries} onPick={pickDog} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}
