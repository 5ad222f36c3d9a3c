import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { findSkill } from "@/domain/coaching/resolveDraft";
import { formatLevel } from "@/domain/progress/skillLevels";
import type { MethodElement } from "@/domain/records/element";
import { MAX_DRAFT_ITEM_COUNT, type Assessment } from "@/domain/records/session";
import { ElementPickerSheet } from "../training/ElementPickerSheet";
import { AssessmentSheet } from "./AssessmentSheet";
import { ChangeCard, UnresolvedCard } from "./ChangeCard";
import { upsertItem } from "./upsertItem";
import type { ReviewContext } from "./useDraftContext";

type AssessmentsSectionProps = {
  assessments: Assessment[];
  context: ReviewContext;
  onChange: (assessments: Assessment[]) => void;
};

const SKILL_TYPES = ["skill"] as const;

export function AssessmentsSection({
  assessments,
  context,
  onChange,
}: AssessmentsSectionProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const [editedSkill, setEditedSkill] = useState<MethodElement | null>(null);

  function getCurrentLevel(skillId: string): number {
    return context.skillLevels.find(({ id }) => id === skillId)?.level ?? 0;
  }

  function getAssessment(skillId: string): Assessment {
    const drafted = assessments.find((assessment) => assessment.skillId === skillId);
    return drafted ?? { skillId, level: getCurrentLevel(skillId), comment: "" };
  }

  function saveAssessment(assessment: Assessment): void {
    onChange(upsertItem(assessments, assessment, "skillId"));
    setEditedSkill(null);
    setIsPicking(false);
  }

  function renderCard({ skillId, level, comment }: Assessment): ReactElement {
    const skill = findSkill(skillId, context);
    const removeAssessment = (): void =>
      onChange(assessments.filter((assessment) => assessment.skillId !== skillId));
    if (!skill)
      return (
        <UnresolvedCard
          key={skillId}
          isLoading={context.loadingElementIds.includes(skillId)}
          onRemove={removeAssessment}
        />
      );
    const differences = [
      { label: "Level", before: formatLevel(getCurrentLevel(skillId)), after: formatLevel(level) },
      ...(comment ? [{ label: "Comment", before: null, after: comment }] : []),
    ];
    return (
      <ChangeCard
        key={skillId}
        title={skill.title}
        differences={differences}
        onEdit={() => setEditedSkill(skill)}
        onRemove={removeAssessment}
      />
    );
  }

  const editSheet = editedSkill && (
    <AssessmentSheet
      title={editedSkill.title}
      assessment={getAssessment(editedSkill.id)}
      onSave={saveAssessment}
      onClose={() => setEditedSkill(null)}
    />
  );
  return (
    <Section title="Skill levels">
      {assessments.map(renderCard)}
      {assessments.length < MAX_DRAFT_ITEM_COUNT && (
        <Button
          label="Assess a skill"
          icon="plus"
          variant="secondary"
          isCompact
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking ? (
        <ElementPickerSheet
          title="Which skill?"
          types={SKILL_TYPES}
          onPick={setEditedSkill}
          onClose={() => setIsPicking(false)}
        >
          {editSheet}
        </ElementPickerSheet>
      ) : (
        editSheet
      )}
    </Section>
  );
}
