import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { getServices } from "@/data/services";

export type LegalSection = { title: string; paragraphs: string[] };

type LegalScreenProps = {
  title: string;
  summary: string;
  sections: LegalSection[];
  relatedPage: { label: string; href: string };
};

export function LegalScreen({ title, summary, sections, relatedPage }: LegalScreenProps): ReactElement {
  const { supportEmail } = getServices();
  const contactText = supportEmail
    ? `Write to ${supportEmail}, or use Send feedback in Settings.`
    : "Use Send feedback in Settings.";
  return (
    <Screen title={title}>
      <Card tone="good">
        <Text>{summary}</Text>
      </Card>
      {[...sections, { title: "Questions and reports", paragraphs: [contactText] }].map((section) => (
        <Section key={section.title} title={section.title} hasBand={false}>
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph} color="soft" selectable>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      <Button
        label={relatedPage.label}
        variant="secondary"
        onPress={() => router.replace(relatedPage.href)}
      />
    </Screen>
  );
}
