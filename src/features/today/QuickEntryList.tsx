import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { QUICK_ENTRY_KINDS } from "@/components/taskKinds";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useQuery } from "@/data/useQuery";
import type { LocalDate } from "@/domain/dates";
import { formatTimestamp } from "@/domain/day/taskText";
import { queryQuickEntries } from "@/domain/queries/day";
import type { Dog } from "@/domain/records/dog";
import { getFirstName } from "@/domain/text";
import { AuthorNote } from "../tasks/RowNote";

type QuickEntryListProps = { dog: Dog; date: LocalDate };

/** The day's unplanned entries, oldest first. Renders nothing when there are none. */
export function QuickEntryList({ dog, date }: QuickEntryListProps): ReactElement | null {
  const timeContext = { formatter: useFormatter(), timezone: dog.timezone };
  const { data: entries } = useQuery(queryQuickEntries(dog.id, date), { keepOffline: true });
  if (entries.length === 0) return null;
  return (
    <Section title="Also happened">
      {[...entries]
        .sort((first, second) => first.createdAt - second.createdAt)
        .map((entry) => (
          <Row
            key={entry.id}
            testID="quick-entry-row"
            icon={QUICK_ENTRY_KINDS[entry.kind].icon}
            title={QUICK_ENTRY_KINDS[entry.kind].label}
            subtitle={`Added by ${getFirstName(entry.authorName)} ${formatTimestamp(entry.createdAt, date, timeContext)}`}
          >
            <AuthorNote note={entry.note} isFlagged={entry.isFlagged} />
          </Row>
        ))}
    </Section>
  );
}
