import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import type { Log } from "@/domain/records/task";
import { LOGS_PATH, Simulation } from "./simulation";

const STEP_COUNT = 10_000;
const STEPS_PER_DAY = 100;

const ACTION_WEIGHTS = {
  logTask: 14,
  undoLog: 8,
  editPlan: 3,
  deliverRequest: 38,
  loseAcknowledgement: 4,
  delayRequest: 4,
  deliverDelayedWrite: 2,
  receiveSnapshots: 14,
  changeConnectivity: 4,
  changeStorageHealth: 4,
  changeClock: 2,
  killApp: 3,
};

const stepArbitrary = fc.noBias(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      })),
    ),
    deviceIndex: fc.nat(2),
    randomValue: fc.nat(),
    // A storage operation takes 1 ms, so after the shortest pauses the next step interrupts it.
    pauseMs: fc.constantFrom(0, 1, 5, 300),
  }),
);

describe.each([2027, 8])(`${STEP_COUNT} steps on three devices with seed %i`, (seed) => {
  let simulation: Simulation;
  const duplicatedDoses: string[] = [];

  beforeAll(async () => {
    vi.useFakeTimers({ now: Date.parse("2027-03-01T12:00:00Z") });
    // redux-persist logs each simulated storage failure.
    vi.spyOn(console, "error").mockImplementation(() => {});
    simulation = new Simulation();
    for (const [index, step] of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT }).entries()) {
      if (index > 0 && index % STEPS_PER_DAY === 0) simulation.startNextDay();
      const device = simulation.devices[step.deviceIndex];
      simulation[step.action](device, step.randomValue);
      await vi.advanceTimersByTimeAsync(step.pauseMs);
      if (!device.isRunning) continue;
      const doses = simulation
        .getDeviceDay(device, simulation.dates.at(-1))
        .filter((task) => task.kind === "medication");
      if (new Set(doses.map((dose) => dose.slotId)).size < doses.length)
        duplicatedDoses.push(`step ${index}`);
    }
    await simulation.settle();
  }, 240_000);

  afterAll(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });

  test("the run includes both saved logs and failed saves", () => {
    expect(simulation.savedLogIds.length).toBeGreaterThan(1_000);
    expect(simulation.failedSaveCount).toBeGreaterThan(50);
  });

  test("no saved log is lost", () => {
    const serverLogIds = new Set(simulation.server.listRecords(LOGS_PATH).map((log) => log.id));
    expect(simulation.savedLogIds.filter((logId) => !serverLogIds.has(logId))).toEqual([]);
  });

  test("no dose ever appears twice", () => {
    expect(duplicatedDoses).toEqual([]);
  });

  test("every log is later than the logs that its author had seen", () => {
    const logs = simulation.server.listRecords(LOGS_PATH) as Log[];
    const loggedAtById = new Map(logs.map((log) => [log.id, log.loggedAt]));
    expect(
      logs.filter((log) => log.seenLogIds.some((seenId) => loggedAtById.get(seenId) >= log.loggedAt)),
    ).toEqual([]);
  });

  test("every device ends equal to the server on every day", () => {
    const serverDays = simulation.dates.map((date) => simulation.getServerDay(date));
    for (const device of simulation.devices) {
      expect(simulation.dates.map((date) => simulation.getDeviceDay(device, date))).toEqual(serverDays);
    }
  });
});
