import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { AddButton } from "@/components/AddButton";
import { SkillLevelBar } from "@/components/SkillLevelBar";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { createUnassessedSkill } from "@/domain/progress/skillLevels";
import type { Dog } from "@/domain/records/dog";
import type { SkillLevel } from "@/domain/records/progress";
import { ElementPickerSheet } from "./ElementPickerSheet";
import { SkillLevelSheet } from "./SkillLevelSheet";

export function SkillLevelsSection({ dog, skills }: { dog: Dog; skills: SkillLevel[] }): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const [selectedSkill, setSelectedSkill] = useState<SkillLevel | null>(null);

  function closeSheets(): void {
    setSelectedSkill(null);
    setIsPicking(false);
  }

  const levelSheet = selectedSkill && (
    <SkillLevelSheet dog={dog} skill={selectedSkill} onClose={closeSheets} />
  );
  return (
    <Section
      title="Skills"
      trailing={<AddButton accessibilityLabel="Add a skill" onPress={() => setIsPicking(true)} />}
    >
      <View>
        {skills.length === 0 && (
          <Text color="soft">Add a skill to follow it from first tries to reliable anywhere.</Text>
        )}
        {skills.map((skill) => (
          <SkillLevelBar
            key={skill.id}
            title={skill.title}
            level={skill.level}
            onPress={() => setSelectedSkill(skill)}
          />
        ))}
      </View>
      {isPicking ? (
        <ElementPickerSheet
          title="Add a skill"
          types={["skill"]}
          excludedIds={skills.map((skill) => skill.id)}
          onPick={({ id, title }) => setSelectedSkill(createUnassessedSkill(id, title))}
          onClose={closeSheets}
        >
          {levelSheet}
        </ElementPickerSheet>
      ) : (
        levelSheet
      )}
    </Section>
  );
}
