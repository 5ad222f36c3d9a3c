import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { LiveText } from "@/components/ui/LiveText";
import { Heading, Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { LIMITS } from "@/domain/limits";
import { HANDOUT_MEGABYTES } from "@/domain/methodology/handoutFile";
import { useCapabilities } from "../account/useCapabilities";
import { CreditsLeft } from "../assistant/CreditsLeft";
import { useMethodologyHref } from "../methodology/methodologyRoutes";
import { PendingReviews } from "./PendingReviews";
import { useHandoutUpload, type UploadProgress } from "./useHandoutUpload";

const STAGES: Record<UploadProgress["stage"], { fraction: number; label: string }> = {
  opening: { fraction: 1 / 3, label: "Step 1 of 2: opening the file" },
  parsing: { fraction: 2 / 3, label: "Step 2 of 2: finding exercises and steps" },
};

function ProgressCard({ fileName, stage }: UploadProgress): ReactElement {
  return (
    <Card tone="hero">
      <Heading variant="title" color="spark" numberOfLines={2}>
        {`Reading ${fileName}`}
      </Heading>
      <ProgressBar isOnHero label="Import progress" fraction={STAGES[stage].fraction} />
      <LiveText announcesOnMount variant="label" color="on-hero">
        {STAGES[stage].label}
      </LiveText>
    </Card>
  );
}

function IntroductionCard(): ReactElement {
  return (
    <Card tone="hero">
      <Heading variant="title" color="spark">
        Your handout, ready to assign
      </Heading>
      <Text color="on-hero">We find the exercises in it. The steps keep your words and your order.</Text>
    </Card>
  );
}

export function ImportScreen(): ReactElement {
  const hasAssistant = useCapabilities()?.hasAssistant;
  const [isAssistantEnabled, setIsAssistantEnabled] = useState(true);
  const upload = useHandoutUpload({ isAssistantEnabled, hasAssistant });
  const footer = (
    <>
      <ErrorBanner message={upload.error} />
      <Button
        label="Choose a file"
        icon="file-import-outline"
        isBusy={upload.isRunning}
        onPress={upload.run}
      />
    </>
  );
  return (
    <Screen title="Import a handout" backHref={useMethodologyHref()} footer={footer}>
      {upload.progress ? <ProgressCard {...upload.progress} /> : <IntroductionCard />}
      {!upload.progress && <PendingReviews />}
      <View>
        <Row
          icon="file-document-outline"
          title="PDF, DOCX or TXT"
          subtitle={`Up to ${HANDOUT_MEGABYTES} MB and ${LIMITS.handoutPageCount} pages`}
        />
        <Row icon="check-all" title="You have the last word" subtitle="Only what you accept is saved" />
      </View>
      {hasAssistant && (
        <Section>
          <Toggle
            label="Use the assistant"
            hint={
              isAssistantEnabled
                ? "Tells exercises, skills and care advice apart. Uses one credit."
                : "We'll split the handout by its headings, for free."
            }
            value={isAssistantEnabled}
            isDisabled={upload.isRunning}
            onChange={setIsAssistantEnabled}
          />
          <CreditsLeft />
        </Section>
      )}
      {upload.consentSheet}
    </Screen>
  );
}
