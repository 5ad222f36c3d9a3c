import type { ReactElement } from "react";
import { View } from "react-native";
import { SkillLevelBar } from "@/components/SkillLevelBar";
import { LoadState } from "@/components/ui/LoadState";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useSkillProgress } from "../progress/useSkillProgress";

export function SkillsSection({ dogId }: { dogId: string }): ReactElement {
  const { skills, status } = useSkillProgress(dogId);
  return (
    <Section title="Skills">
      <LoadState status={status} />
      {status === "ready" && skills.length === 0 && <Text color="faint">No skill has a level yet.</Text>}
      <View>
        {skills.map(({ id, title, level }) => (
          <SkillLevelBar key={id} title={title} level={level} />
        ))}
      </View>
    </Section>
  );
}
