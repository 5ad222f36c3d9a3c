import { useState, type ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import { finishImportCallable } from "@/domain/callables/methodology";
import { formatCount } from "@/domain/text";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { useAction } from "../forms/useAction";
import { useMethodologyHref } from "../methodology/methodologyRoutes";
import type { Review } from "./useReview";

function describeResult(acceptedCount: number, addedCount: number): string {
  if (acceptedCount === 0) return "Review finished. Nothing was saved.";
  if (addedCount === acceptedCount) return `Added ${addedCount} to your methodology.`;
  return `Added ${addedCount}. Your methodology already had ${acceptedCount - addedCount}, which we left unchanged.`;
}

export function ReviewFooter({ review: { handoutImport, items } }: { review: Review }): ReactElement {
  const backHref = useMethodologyHref();
  const [isConfirming, setIsConfirming] = useState(false);
  const undecidedCount = items.filter(({ decision }) => decision === null).length;
  const accepted = items
    .filter(({ decision }) => decision === "accepted")
    .map(({ proposal, editedContent }) => ({ proposalId: proposal.id, editedContent }));
  const hasAccepted = accepted.length > 0;
  const finishLabel = hasAccepted ? `Save ${accepted.length} to your methodology` : "Finish without saving";

  async function finishReview(): Promise<void> {
    const { addedCount } = await callServer(finishImportCallable, { importId: handoutImport.id, accepted });
    showToast({ message: describeResult(accepted.length, addedCount) });
    goBack(backHref);
  }
  const finishing = useAction(finishReview);

  if (undecidedCount > 0 && !hasAccepted)
    return <Button label="Finish later" variant="secondary" onPress={() => goBack(backHref)} />;
  return (
    <>
      <ErrorBanner message={finishing.error} />
      <Button
        label={finishLabel}
        isBusy={finishing.isRunning}
        onPress={undecidedCount > 0 ? () => setIsConfirming(true) : finishing.run}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Leave out the rest?"
          message={`You haven't reviewed ${formatCount(undecidedCount, "proposal")}. Only what you accepted will be saved.`}
          confirmLabel={finishLabel}
          cancelLabel="Keep reviewing"
          onConfirm={finishReview}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
