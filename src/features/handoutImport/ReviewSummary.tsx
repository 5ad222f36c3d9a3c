import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Heading, Text } from "@/components/ui/Text";
import { showErrorToast } from "../forms/useAction";
import type { Review } from "./useReview";

function describeTextlessPages(pageNumbers: number[]): string {
  const pages = `${pageNumbers.length === 1 ? "page" : "pages"} ${pageNumbers.join(", ")}`;
  return `We found no text on ${pages}. Anything scanned or pictured there isn't in these proposals.`;
}

export function ReviewSummary({
  review: { handoutImport, items, saveBulkDecision },
}: {
  review: Review;
}): ReactElement {
  const { fileName, textlessPageNumbers } = handoutImport;
  const decidedCount = items.filter(({ decision }) => decision !== null).length;
  const bulkScope = decidedCount === 0 || decidedCount === items.length ? "all" : "the rest";
  return (
    <View className="gap-12">
      <Card tone="hero">
        <Heading variant="title" color="spark">
          {`${decidedCount} of ${items.length} reviewed`}
        </Heading>
        <ProgressBar isOnHero label="Review progress" fraction={decidedCount / items.length} />
        <Text variant="label" color="on-hero" numberOfLines={2}>
          {fileName}
        </Text>
      </Card>
      {textlessPageNumbers.length > 0 && (
        <Banner tone="caution" message={describeTextlessPages(textlessPageNumbers)} />
      )}
      <View className="flex-row gap-8">
        <Button
          label={`Reject ${bulkScope}`}
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={() => saveBulkDecision("rejected").catch(showErrorToast)}
        />
        <Button
          label={`Accept ${bulkScope}`}
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={() => saveBulkDecision("accepted").catch(showErrorToast)}
        />
      </View>
    </View>
  );
}
