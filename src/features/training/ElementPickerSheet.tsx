import { useState, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { ErrorBanner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { createId } from "@/data/ids";
import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import type { ElementType, MethodElement } from "@/domain/records/element";
import { titleSchema } from "@/domain/records/fields";
import { normalizeSearchText } from "@/domain/typedInput";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useAction } from "../forms/useAction";
import { useElementSearch } from "./useElementSearch";

type ElementPickerSheetProps = PropsWithChildren<{
  title: string;
  types: readonly ElementType[];
  excludedIds?: readonly string[];
  /** The sheet stays open: the caller closes it, or nests the next sheet in `children`. */
  onPick: (element: MethodElement) => void;
  onClose: () => void;
}>;

/** A skill needs only a title, so a missing one is added without leaving the sheet. */
function NewSkillRow({ title, onPick }: Pick<ElementPickerSheetProps, "title" | "onPick">): ReactElement {
  const { userId } = useCurrentUser();
  const creation = useAction(async () => {
    const skill: MethodElement = {
      id: createId(),
      type: "skill",
      title,
      body: "",
      steps: [],
      successCriteria: "",
      links: [],
      sourceImportId: null,
      updatedAt: Date.now(),
    };
    await saveRecord(collections.elements(userId), skill, `The skill ${title}`);
    onPick(skill);
  });
  return (
    <>
      <Row icon="plus" title={`Add “${title}” as a new skill`} trailing={null} onPress={creation.run} />
      <ErrorBanner message={creation.error} />
    </>
  );
}

function getEmptyMessage(searchText: string, includesSkills: boolean): string {
  if (searchText.trim() !== "") return "Nothing matches that search.";
  return includesSkills
    ? "Type a skill's name, such as Sit, to add it."
    : "There's nothing more to choose from. Add to your methodology first.";
}

/** Picks one element of the user's methodology. */
export function ElementPickerSheet({
  title,
  types,
  excludedIds = [],
  onPick,
  onClose,
  children,
}: ElementPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const { matches, status } = useElementSearch(types, searchText);
  const options = matches.filter((element) => !excludedIds.includes(element.id));
  const includesSkills = types.includes("skill");
  const normalizedSearchText = normalizeSearchText(searchText);
  const canAddSkill =
    status === "ready" &&
    includesSkills &&
    titleSchema.safeParse(searchText).success &&
    !matches.some((element) => normalizeSearchText(element.title) === normalizedSearchText);

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label="Search" value={searchText} onChange={setSearchText} />
      <LoadState status={status} />
      <View>
        {options.slice(0, 20).map((element) => (
          <Row
            key={element.id}
            icon={ELEMENT_TYPES[element.type].icon}
            title={element.title}
            subtitle={types.length > 1 ? ELEMENT_TYPES[element.type].label : undefined}
            onPress={() => onPick(element)}
          />
        ))}
        {canAddSkill && <NewSkillRow title={searchText.trim()} onPick={onPick} />}
      </View>
      {status === "ready" && options.length === 0 && !canAddSkill && (
        <EmptyState icon="magnify" message={getEmptyMessage(searchText, includesSkills)} />
      )}
      {children}
    </Sheet>
  );
}
