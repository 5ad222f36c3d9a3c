import { router } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { ScreenBodyProps } from "@/components/ui/ScreenFrame";
import { SearchField } from "@/components/ui/SearchField";
import type { ElementType } from "@/domain/records/element";
import { routes } from "@/domain/routes";
import { MainScreen } from "../shell/MainScreen";
import { ELEMENT_GUIDANCE } from "./elementGuidance";
import { ElementsOfType } from "./ElementsOfType";
import { SearchResults } from "./SearchResults";

function useMethodologyBody(): ScreenBodyProps {
  const [type, setType] = useState<ElementType>("activity");
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText.trim());
  const isSearching = deferredSearchText !== "";
  return {
    isScrollable: false,
    footer: !isSearching && (
      <Button
        label={`New ${ELEMENT_GUIDANCE[type].noun}`}
        icon="plus"
        onPress={() => router.push(routes.newElement(type))}
      />
    ),
    children: (
      <>
        <View className="px-16 pb-8">
          <SearchField label="Search your methodology" value={searchText} onChange={setSearchText} />
        </View>
        {isSearching ? (
          <SearchResults searchText={deferredSearchText} />
        ) : (
          <ElementsOfType type={type} onSelectType={setType} />
        )}
      </>
    ),
  };
}

export function MethodologyTabScreen(): ReactElement {
  return <MainScreen overline="Private to you" title="Methodology" {...useMethodologyBody()} />;
}

/** The methodology as an inner screen, for self-trainers. */
export function LibraryScreen(): ReactElement {
  return <Screen title="Your methodology" {...useMethodologyBody()} />;
}
