import type { LocalDate } from "../dates";
import { isCompleted } from "../day/foldLogs";
import type { Task } from "../records/task";
import { sortByTitle } from "../sorting";

/** A session a week ago gives eight dates, today included, and they share one block. */
export const GRID_COLUMN_COUNT = 8;

export type CellState = "unscheduled" | "notDone" | "partlyDone" | "done" | "tooHard";
export type GridCell = { date: LocalDate; state: CellState; completedCount: number; scheduledCount: number };
export type GridRow = { assignmentId: string; title: string; cells: GridCell[] };
export type GridBlock = { dates: LocalDate[]; rows: GridRow[] };

function getCellState(tasks: Task[]): CellState {
  if (tasks.length === 0) return "unscheduled";
  if (tasks.some((task) => task.outcome === "tooHard")) return "tooHard";
  if (tasks.every((task) => task.status === "done")) return "done";
  return tasks.some(isCompleted) ? "partlyDone" : "notDone";
}

function buildCell(date: LocalDate, tasks: Task[]): GridCell {
  const completedCount = tasks.filter(isCompleted).length;
  return { date, state: getCellState(tasks), completedCount, scheduledCount: tasks.length };
}

function buildBlock(dates: LocalDate[], exerciseTasks: Task[]): GridBlock {
  const tasks = exerciseTasks.filter((task) => dates.includes(task.date));
  const titlesById = new Map(tasks.map((task) => [task.sourceId, task.title]));
  const rows = [...titlesById].map(([assignmentId, title]) => {
    const rowTasks = tasks.filter((task) => task.sourceId === assignmentId);
    const cells = dates.map((date) =>
      buildCell(
        date,
        rowTasks.filter((task) => task.date === date),
      ),
    );
    return { assignmentId, title, cells };
  });
  return { dates, rows: sortByTitle(rows) };
}

/** Splits `dates` into blocks that fit a phone, newest first, and omits a block without any exercise. */
export function buildPracticeGrid(exerciseTasks: Task[], dates: LocalDate[]): GridBlock[] {
  const blocks: GridBlock[] = [];
  for (let endIndex = dates.length; endIndex > 0; endIndex -= GRID_COLUMN_COUNT) {
    blocks.push(buildBlock(dates.slice(Math.max(0, endIndex - GRID_COLUMN_COUNT), endIndex), exerciseTasks));
  }
  return blocks.filter((block) => block.rows.length > 0);
}
