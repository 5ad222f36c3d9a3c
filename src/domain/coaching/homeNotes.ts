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

/**
 * Editing a log adds another, so each author has one note per task: their latest. It is represented by the first
 * log that had its text and flag, so that editing another field does not raise a seen flag again.
 */
export function listCurrentNoteLogs(logs: Log[]): Log[] {
  const logsByAuthorAndTask = new Map<string, Log>();
  for (const log of listActiveLogs(logs)) {
    const key = `${log.authorId}/${log.taskId}`;
    const previous = logsByAuthorAndTask.get(key);
    if (previous?.note !== log.note || previous.isFlagged !== log.isFlagged)
      logsByAuthorAndTask.set(key, log);
  }
  return [...logsByAuthorAndTask.values()];
}

export function groupHomeNotes(logs: Log[], entries: QuickEntry[]): HomeNotes {
  const noteLogs = listCurrentNoteLogs(logs);
  return {
    flagged: sortNewestFirst([...noteLogs, ...entries].filter((note) => note.isFlagged)),
    quickEntries: sortNewestFirst(entries.filter((entry) => !entry.isFlagged)),
    logNotes: sortNewestFirst(noteLogs.filter((log) => !log.isFlagged && log.note !== "")),
  };
}
