import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import { useQuery } from "@/data/useQuery";
import { queryImportsInReview } from "@/domain/queries/methodology";
import { formatCount, joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { methodologyRoutes } from "../methodology/methodologyRoutes";

/** One row for each import whose review is unfinished. */
export function PendingReviews(): ReactElement | null {
  const { data: imports } = useQuery(queryImportsInReview(useCurrentUser().userId));
  if (imports.length === 0) return null;
  return (
    <View className="gap-4 px-8">
      {imports.map(({ id, fileName, proposalCount }) => (
        <Row
          key={id}
          isSelected
          icon="file-document-edit-outline"
          title="Finish your review"
          subtitle={joinDetails([fileName, formatCount(proposalCount, "proposal")])}
          onPress={() => router.push(methodologyRoutes.review(id))}
        />
      ))}
    </View>
  );
}
