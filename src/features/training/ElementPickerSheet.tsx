import { useState, type PropsWithChildren, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { ErrorBanner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { createId } from "@/data/ids";
import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import type { ElementType, MethodElement } from "@/domain/records/element";
import { titleSchema } from "@/domain/records/fields";
import { normalizeSearchText } from "@/domain/typedInput";
import { sizes, spacing } from "@/theme/dimensions";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useAction } from "../forms/useAction";
import { useElementSearch } from "./useElementSearch";

/** The height is fixed, so that the search field does not move as the results change. */
const LIST_STYLE = { height: 5.5 * sizes.row };
const LIST_CONTENT_STYLE = { paddingHorizontal: spacing[16] };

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
    ? "No skills to choose from yet."
    : "Nothing to choose from yet. Add to your methodology first.";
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
  const { matches, matchStatus: status, loadNextPage } = useElementSearch(types, searchText);
  const options = matches.filter((element) => !excludedIds.includes(element.id));
  const includesSkills = types.includes("skill");
  const normalizedSearchText = normalizeSearchText(searchText);
  const canAddSkill =
    status === "ready" &&
    includesSkills &&
    titleSchema.safeParse(searchText).success &&
    !matches.some((element) => normalizeSearchText(element.title) === normalizedSearchText);

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <View className="gap-8 px-16">
        <SearchField label="Search" value={searchText} onChange={setSearchText} />
        {includesSkills && (
          <Text variant="detail" color="faint">
            To add a new skill, type its name.
          </Text>
        )}
      </View>
      <FlatList
        data={options}
        style={LIST_STYLE}
        contentContainerStyle={LIST_CONTENT_STYLE}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: element }) => (
          <Row
            icon={ELEMENT_TYPES[element.type].icon}
            title={element.title}
            subtitle={types.length > 1 ? ELEMENT_TYPES[element.type].label : undefined}
            onPress={() => onPick(element)}
          />
        )}
        onEndReached={loadNextPage}
        ListEmptyComponent={
          status === "ready" && !canAddSkill ? (
            <EmptyState icon="magnify" message={getEmptyMessage(searchText, includesSkills)} />
          ) : null
        }
        ListFooterComponent={
          canAddSkill ? (
            <NewSkillRow title={searchText.trim()} onPick={onPick} />
          ) : (
            <LoadState status={status} />
          )
        }
      />
      {children}
    </Sheet>
  );
}
