import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { elementContentSchema } from "@/domain/records/element";
import { ElementForm } from "../methodology/ElementForm";
import { methodologyRoutes } from "../methodology/methodologyRoutes";
import { UnavailableScreen } from "../methodology/UnavailableScreen";
import { FINISHED_REVIEW_MESSAGE, useReview } from "./useReview";

export function EditProposalScreen(): ReactElement {
  const { proposalId } = useLocalSearchParams();
  const { review, status } = useReview();
  const item = review?.items.find(({ proposal }) => proposal.id === proposalId);
  if (!review || !item)
    return <UnavailableScreen title="Edit proposal" status={status} message={FINISHED_REVIEW_MESSAGE} />;
  const backHref = methodologyRoutes.review(review.handoutImport.id);
  return (
    <ElementForm
      titlePrefix="Edit"
      submitLabel="Save and accept"
      backHref={backHref}
      defaultValues={elementContentSchema.parse(item.editedContent ?? item.proposal)}
      onSubmit={async (editedContent) => {
        await review.saveChange({ proposalId: item.proposal.id, decision: "accepted", editedContent });
        goBack(backHref);
      }}
    />
  );
}
