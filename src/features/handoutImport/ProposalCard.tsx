import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { SectionBand } from "@/components/ui/Section";
import { Heading } from "@/components/ui/Text";
import type { Decision, ReviewedProposal } from "@/domain/methodology/review";
import { showErrorToast } from "../forms/useAction";
import { describeElement } from "../methodology/ElementRow";
import { ElementText } from "../methodology/ElementText";
import { methodologyRoutes } from "../methodology/methodologyRoutes";
import type { Review } from "./useReview";

type ProposalCardProps = ReviewedProposal & { importId: string; onChange: Review["saveChange"] };

export const ProposalCard = memo(function ProposalCard({
  importId,
  proposal,
  decision,
  editedContent,
  onChange,
}: ProposalCardProps): ReactElement {
  const content = editedContent ?? proposal;
  const isAccepted = decision === "accepted";
  const isRejected = decision === "rejected";

  function saveDecision(nextDecision: Decision): void {
    onChange({ proposalId: proposal.id, decision: nextDecision, editedContent }).catch(showErrorToast);
  }

  const buttons = [
    { label: "Reject", variant: "secondary", isShown: !isRejected, onPress: () => saveDecision("rejected") },
    {
      label: "Edit",
      variant: "secondary",
      isShown: true,
      onPress: () => router.push(methodologyRoutes.editProposal(importId, proposal.id)),
    },
    {
      label: "Accept",
      variant: isRejected ? "secondary" : "spark",
      isShown: !isAccepted,
      onPress: () => saveDecision("accepted"),
    },
  ] as const;

  return (
    <View testID="proposal" className="gap-12 pt-24">
      <SectionBand />
      <View className="items-start gap-8 pt-4">
        <Heading color={isRejected ? "faint" : "text"}>{content.title}</Heading>
        <Pill icon={ELEMENT_TYPES[content.type].icon} label={describeElement(content)} />
      </View>
      <ElementText content={content} />
      <View className="flex-row flex-wrap items-center gap-8">
        {isRejected && <Pill icon="close" label="Rejected" />}
        {buttons
          .filter(({ isShown }) => isShown)
          .map(({ label, variant, onPress }) => (
            <Button
              key={label}
              label={label}
              accessibilityLabel={`${label} ${content.title}`}
              variant={variant}
              isCompact
              className="grow"
              onPress={onPress}
            />
          ))}
        {isAccepted && <Pill tone="good" icon="check" label="Accepted" />}
      </View>
    </View>
  );
});
