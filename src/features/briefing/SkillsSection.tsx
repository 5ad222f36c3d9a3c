import type { ReactElement } from "react";
import { View } from "react-native";
import { SkillLevelBar } from "@/components/SkillLevelBar";
import { LoadState } from "@/components/ui/LoadState";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useQuery } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { sortByTitle } from "@/domain/training/sortByTitle";

export function SkillsSection({ dogId }: { dogId: string }): ReactElement {
  const { data: skillLevels, status } = useQuery({ collection: collections.skillLevels(dogId) });
  return (
    <Section title="Skills">
      <LoadState status={status} />
      {status === "ready" && skillLevels.length === 0 && <Text color="faint">No skill has a level yet.</Text>}
      <View>
        {sortByTitle(skillLevels).map(({ id, title, level }) => (
          <SkillLevelBar key={id} title={title} level={level} />
        ))}
      </View>
    </Section>
  );
}
