import { vi } from "vitest";
import type { Write } from "@/data/outbox/write";
import { collections } from "@/domain/collections";
import { addDays, convertMinutesToTime, MINUTE_MS } from "@/domain/dates";
import { createLog, createUndoLog } from "@/domain/day/createLog";
import { foldDay } from "@/domain/day/foldLogs";
import { planTasks } from "@/domain/day/planTasks";
import { hasErrorCode } from "@/domain/errors";
import type { RoutineItem } from "@/domain/records/plan";
import { logStatusSchema, type Log } from "@/domain/records/task";
import { buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { SimulatedDevice } from "./simulatedDevice";
import { SimulatedServer } from "./simulatedServer";

export const LOGS_PATH = collections.logs("biscuit").path;
const ROUTINE_PATH = collections.routineItems("biscuit").path;

const ROUTINE_ITEMS = [
  buildRoutineItem({
    id: "pill",
    kind: "medication",
    title: "Pill",
    dose: "20 mg",
    times: ["08:00", "20:00"],
  }),
  buildRoutineItem({ id: "meal", times: ["07:30", "19:00"] }),
  buildRoutineItem({ id: "walk", kind: "walk", title: "Walk", times: [null] }),
];

function pickItem<Item>(items: readonly Item[], randomValue: number): Item | undefined {
  return items[randomValue % items.length];
}

function buildDay(readRecords: (path: string, date?: string) => unknown[], date: string) {
  const plan = buildPlan({ routineItems: readRecords(ROUTINE_PATH) as RoutineItem[] });
  return foldDay(planTasks(plan, date), readRecords(LOGS_PATH, date) as Log[]);
}

/** One dog, one server and three devices. Each public action takes a device and a random integer. */
export class Simulation {
  readonly server = new SimulatedServer();
  readonly devices = ["owner", "partner", "walker"].map((userId) => new SimulatedDevice(userId, this.server));
  readonly dates = ["2027-03-01"];
  /** The logs whose save was confirmed to their author. */
  readonly savedLogIds: string[] = [];
  failedSaveCount = 0;
  private readonly delayedWrites: Write[] = [];
  private writeCount = 0;

  constructor() {
    for (const item of ROUTINE_ITEMS) this.server.applyWrite(this.createWrite(ROUTINE_PATH, item));
    this.devices.forEach((device) => device.restart());
  }

  getDeviceDay(device: SimulatedDevice, date: string) {
    return buildDay((path, day) => device.readRecords(path, day), date);
  }

  getServerDay(date: string) {
    return buildDay((path, day) => this.server.listRecords(path, day), date);
  }

  startNextDay() {
    this.dates.push(addDays(this.dates.at(-1), 1));
  }

  logTask(device: SimulatedDevice, randomValue: number) {
    const task = pickItem(this.listRecentTasks(device), randomValue);
    if (!task) return;
    const status = pickItem(logStatusSchema.options, randomValue >> 8);
    this.saveLog(device, createLog(task, { status }, this.createLogContext(device, task.logs)));
  }

  undoLog(device: SimulatedDevice, randomValue: number) {
    const task = pickItem(this.listRecentTasks(device), randomValue);
    const ownLog = task?.activeLogs.findLast((log) => log.authorId === device.userId);
    if (ownLog) this.saveLog(device, createUndoLog(ownLog, this.createLogContext(device, task.logs)));
  }

  editPlan(_device: SimulatedDevice, randomValue: number) {
    const [owner] = this.devices;
    if (!owner.isRunning) return;
    const item = pickItem(ROUTINE_ITEMS, randomValue);
    const slots = item.slots
      .slice((randomValue >> 4) % 3)
      .map((slot, index) => ({ ...slot, time: convertMinutesToTime((randomValue >> index) % 1440) }));
    const write = this.createWrite(ROUTINE_PATH, { ...item, slots });
    this.saveWrite(owner, slots.length > 0 ? write : { ...write, operation: "delete" });
  }

  deliverRequest(device: SimulatedDevice) {
    const request = device.takeRequest();
    if (!request) return;
    this.server.applyWrite(request.write);
    request.acknowledge();
  }

  loseAcknowledgement(device: SimulatedDevice) {
    const request = device.takeRequest();
    if (!request) return;
    this.server.applyWrite(request.write);
    request.fail();
  }

  /** The request times out, and a copy of a log arrives later. Firestore orders one client's plan edits. */
  delayRequest(device: SimulatedDevice) {
    const request = device.takeRequest();
    if (request?.write.path === LOGS_PATH) this.delayedWrites.push(request.write);
    request?.fail();
  }

  deliverDelayedWrite(_device: SimulatedDevice, randomValue: number) {
    const [write] = this.delayedWrites.splice(randomValue % this.delayedWrites.length, 1);
    if (write) this.server.applyWrite(write);
  }

  receiveSnapshots(device: SimulatedDevice) {
    device.receiveSnapshot(ROUTINE_PATH);
    for (const date of this.dates.slice(-2)) device.receiveSnapshot(LOGS_PATH, date);
  }

  changeConnectivity(device: SimulatedDevice, randomValue: number) {
    device.isOnline = randomValue % 3 !== 0;
  }

  changeStorageHealth(device: SimulatedDevice, randomValue: number) {
    device.isStorageFailing = randomValue % 6 === 0;
  }

  changeClock(device: SimulatedDevice, randomValue: number) {
    device.clockOffsetMs = ((randomValue % 241) - 120) * MINUTE_MS;
  }

  killApp(device: SimulatedDevice) {
    device.restart();
  }

  /** Ends every fault and lets the devices send and receive everything. */
  async settle() {
    for (const device of this.devices) Object.assign(device, { isOnline: true, isStorageFailing: false });
    await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
    while (this.devices.some((device) => device.unsentCount > 0)) {
      this.devices.forEach((device) => this.deliverRequest(device));
      await vi.advanceTimersByTimeAsync(50);
    }
    for (const device of this.devices) {
      device.receiveSnapshot(ROUTINE_PATH);
      for (const date of this.dates) device.receiveSnapshot(LOGS_PATH, date);
    }
  }

  private listRecentTasks(device: SimulatedDevice) {
    return device.isRunning ? this.dates.slice(-2).flatMap((date) => this.getDeviceDay(device, date)) : [];
  }

  private createLogContext({ userId, clockOffsetMs }: SimulatedDevice, seenLogs: Log[]) {
    return {
      logId: `log${this.writeCount}`,
      author: { authorId: userId, authorName: userId },
      nowMs: Date.now() + clockOffsetMs,
      seenLogs,
    };
  }

  private createWrite(path: string, { id, ...fields }: { id: string } & object): Write {
    this.writeCount += 1;
    return { id: `write${this.writeCount}`, operation: "set", path, documentId: id, fields, description: id };
  }

  private saveLog(device: SimulatedDevice, log: Log) {
    this.saveWrite(device, this.createWrite(LOGS_PATH, log), () => this.savedLogIds.push(log.id));
  }

  private saveWrite(device: SimulatedDevice, write: Write, onSaved?: () => void) {
    device.enqueue(write).then(onSaved, (error) => {
      if (!hasErrorCode(error, "storageFailed")) throw error;
      this.failedSaveCount += 1;
    });
  }
}
