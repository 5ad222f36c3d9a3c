import { listActiveLogs } from "../day/foldLogs";
import type { Log, QuickEntry } from "../records/task";

export type HomeNote = Log | QuickEntry;

/** Each list is newest first, and a flagged record is only in `flagged`. */
export type HomeNotes = { flagged: HomeNote[]; quickEntries: HomeNote[]; logNotes: HomeNote[] };

function getCreatedAt(note: HomeNote): number {
  return "loggedAt" in note ? note.loggedAt : note.createdAt;
}

function sortNewestFirst(notes: HomeNote[]): HomeNote[] {
  return notes.sort((first, second) => getCreatedAt(second) - getCreatedAt(first));
}

export function groupHomeNotes(logs: Log[], entries: QuickEntry[]): HomeNotes {
  const activeLogs = listActiveLogs(logs);
  return {
    flagged: sortNewestFirst([...activeLogs, ...entries].filter((note) => note.isFlagged)),
    quickEntries: sortNewestFirst(entries.filter((entry) => !entry.isFlagged)),
    logNotes: sortNewestFirst(activeLogs.filter((log) => !log.isFlagged && log.note !== "")),
  };
}
