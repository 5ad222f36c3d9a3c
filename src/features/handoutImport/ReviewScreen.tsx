import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { Screen } from "@/components/ui/Screen";
import { SCREEN_CONTENT_STYLE } from "@/components/ui/ScreenFrame";
import { useMethodologyHref } from "../methodology/methodologyRoutes";
import { UnavailableScreen } from "../methodology/UnavailableScreen";
import { ProposalCard } from "./ProposalCard";
import { ReviewFooter } from "./ReviewFooter";
import { ReviewSummary } from "./ReviewSummary";
import { FINISHED_REVIEW_MESSAGE, useReview } from "./useReview";

const TITLE = "Review proposals";

export function ReviewScreen(): ReactElement {
  const { review, status } = useReview();
  const backHref = useMethodologyHref();
  if (!review) return <UnavailableScreen title={TITLE} status={status} message={FINISHED_REVIEW_MESSAGE} />;
  return (
    <Screen title={TITLE} backHref={backHref} isScrollable={false} footer={<ReviewFooter review={review} />}>
      <FlatList
        data={review.items}
        keyExtractor={({ proposal }) => proposal.id}
        renderItem={({ item }) => (
          <ProposalCard {...item} importId={review.handoutImport.id} onChange={review.saveChange} />
        )}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={7}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={<ReviewSummary review={review} />}
      />
    </Screen>
  );
}
