import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TONES, type Tone } from "@/components/ui/tones";
import {
  GRID_COLUMN_COUNT,
  type CellState,
  type GridBlock,
  type GridCell,
} from "@/domain/coaching/practiceGrid";

const CELL_STYLES: Record<CellState, { label: string; tone: Tone; icon?: IconName }> = {
  done: { label: "Done", tone: "good", icon: "check" },
  partlyDone: { label: "Partly", tone: "good", icon: "circle-half-full" },
  tooHard: { label: "Too hard", tone: "caution", icon: "exclamation-thick" },
  notDone: { label: "Not done", tone: "neutral" },
  unscheduled: { label: "Not scheduled", tone: "page", icon: "circle-small" },
};

const COLUMN_STYLE = { width: `${100 / GRID_COLUMN_COUNT}%` } as const;

function CellMark({ state, className }: { state: CellState; className: string }): ReactElement {
  const { tone, icon } = CELL_STYLES[state];
  return (
    <View className={`items-center justify-center rounded-cell ${TONES[tone].background} ${className}`}>
      {icon && <Icon name={icon} size="small" color={TONES[tone].color} />}
    </View>
  );
}

function Block({ block }: { block: GridBlock }): ReactElement {
  const { formatDate } = useFormatter();

  function describeCell(title: string, { date, state, completedCount, scheduledCount }: GridCell): string {
    const counts = scheduledCount > 1 ? `, ${completedCount} of ${scheduledCount}` : "";
    return `${title}, ${formatDate(date, "full")}: ${CELL_STYLES[state].label}${counts}`;
  }

  return (
    <View className="gap-4">
      <View aria-hidden className="w-2/3 flex-row self-end">
        {block.dates.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="faint"
            maxFontSizeMultiplier={1.4}
            className="text-center"
            style={COLUMN_STYLE}
          >
            {`${formatDate(date, "weekdayNarrow")}\n${Number(date.slice(8))}`}
          </Text>
        ))}
      </View>
      {block.rows.map(({ assignmentId, title, cells }) => (
        <View key={assignmentId} className="flex-row items-center">
          <Text variant="label" numberOfLines={3} className="w-1/3 pr-4">
            {title}
          </Text>
          <View className="w-2/3 flex-row">
            {cells.map((cell) => (
              <View
                key={cell.date}
                accessible
                role="img"
                aria-label={describeCell(title, cell)}
                className="px-2"
                style={COLUMN_STYLE}
              >
                <CellMark state={cell.state} className="h-32" />
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

export function PracticeGrid({ blocks }: { blocks: GridBlock[] }): ReactElement {
  const cells = blocks.flatMap(({ rows }) => rows).flatMap((row) => row.cells);
  const shownStates = (Object.keys(CELL_STYLES) as CellState[]).filter((state) =>
    cells.some((cell) => cell.state === state),
  );
  return (
    <View className="gap-12">
      {blocks.map((block) => (
        <Block key={block.dates[0]} block={block} />
      ))}
      <View aria-hidden className="flex-row flex-wrap gap-x-12 gap-y-4">
        {shownStates.map((state) => (
          <View key={state} className="flex-row items-center gap-4">
            <CellMark state={state} className="h-24 w-24" />
            <Text variant="caption" color="faint">
              {CELL_STYLES[state].label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
