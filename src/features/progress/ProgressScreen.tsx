import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { SkillLevelBar } from "@/components/SkillLevelBar";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { useDocument, useQuery } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses } from "@/domain/loadStatus";
import { queryRecaps } from "@/domain/queries/sessions";
import { getCoachId, type Dog } from "@/domain/records/dog";
import type { SkillLevel } from "@/domain/records/progress";
import { routes } from "@/domain/routes";
import { getFirstName } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { DogTabScreen } from "../dogs/DogTabScreen";
import { FamilyTab } from "../dogs/FamilyTab";
import { BadgesSection } from "./BadgesSection";
import { MilestoneList } from "./MilestoneList";
import { SkillHistory } from "./SkillHistory";
import { StreakCard } from "./StreakCard";
import { useSkillProgress } from "./useSkillProgress";

function SkillsSection({ dog, skills }: { dog: Dog; skills: SkillLevel[] }): ReactElement {
  const isCoach = getCoachId(dog) === useCurrentUser().userId;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSkill = skills.find((skill) => skill.id === selectedId);

  function openTraining(): void {
    router.push(routes.dogTraining(dog.id));
  }

  if (skills.length === 0) {
    return (
      <Section title="Skills" hasBand={false}>
        <EmptyState
          icon="star-outline"
          message={
            dog.trainerName
              ? `Skills appear here once ${getFirstName(dog.trainerName)} sets their levels.`
              : `${dog.name}'s skills appear here once they have a level.`
          }
          action={isCoach ? { label: "Add skills and milestones", onPress: openTraining } : undefined}
        />
      </Section>
    );
  }
  return (
    <Section
      title="Skills"
      hasBand={false}
      trailing={isCoach && <Button label="Set levels" variant="plain" isCompact onPress={openTraining} />}
    >
      <View>
        {skills.map(({ id, title, level }) => (
          <SkillLevelBar key={id} title={title} level={level} onPress={() => setSelectedId(id)} />
        ))}
      </View>
      {selectedSkill && (
        <Sheet title={selectedSkill.title} onClose={() => setSelectedId(null)}>
          <SkillLevelBar title="Now" level={selectedSkill.level} />
          <SkillHistory skill={selectedSkill} timezone={dog.timezone} />
        </Sheet>
      )}
    </Section>
  );
}

function DogProgress({ dog }: { dog: Dog }): ReactElement {
  const summary = useDocument(collections.summaries, dog.id, { keepOffline: true });
  const skillProgress = useSkillProgress(dog.id);
  const { skills, milestones } = skillProgress;
  const status = combineStatuses(summary, skillProgress);
  const isOwner = dog.ownerId === useCurrentUser().userId;
  const hasRecapsLink = useQuery(isOwner ? queryRecaps(dog.id, 1) : null).data.length > 0;
  return (
    <DogTabScreen overline={dog.name} title="Progress">
      {summary.data && <StreakCard dog={dog} summary={summary.data} />}
      <LoadState status={status} />
      {status === "ready" && <SkillsSection dog={dog} skills={skills} />}
      {status === "ready" && milestones.length > 0 && (
        <Section title="Milestones">
          <MilestoneList milestones={milestones} skills={skills} timezone={dog.timezone} />
        </Section>
      )}
      {summary.data && status !== "loading" && <BadgesSection summary={summary.data} />}
      {hasRecapsLink && (
        <Section>
          <Row
            icon="text-box-outline"
            title="Session recaps"
            onPress={() => router.push(routes.recaps(dog.id))}
          />
        </Section>
      )}
    </DogTabScreen>
  );
}

export function ProgressScreen(): ReactElement {
  return <FamilyTab title="Progress">{(dog) => <DogProgress key={dog.id} dog={dog} />}</FamilyTab>;
}
