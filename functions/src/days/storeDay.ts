import { isDeepStrictEqual } from "node:util";
import { collections } from "@/domain/collections";
import { taskSchema, type Task } from "@/domain/records/task";
import { deleteRecord, setRecord, type Writer } from "../core/database";

/** Makes the stored tasks equal to `tasks`, writing only what differs. */
export function writeTaskDifference(writer: Writer, dogId: string, storedTasks: Task[], tasks: Task[]): void {
  const collection = collections.tasks(dogId);
  const obsoleteTasks = new Map(storedTasks.map((task) => [task.id, task]));
  for (const task of tasks) {
    const record = { ...taskSchema.parse(task), id: task.id };
    if (!isDeepStrictEqual(record, obsoleteTasks.get(task.id))) setRecord(writer, collection, record);
    obsoleteTasks.delete(task.id);
  }
  for (const taskId of obsoleteTasks.keys()) deleteRecord(writer, collection, taskId);
}
