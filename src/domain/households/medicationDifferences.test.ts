import { expect, test } from "vitest";
import { buildRoutineItem } from "../../../dev/seed/records";
import { listMedicationDifferences } from "./medicationDifferences";

const TODAY = "2027-03-01";

function buildMedication(overrides = {}) {
  return buildRoutineItem({
    kind: "medication",
    title: "Fluoxetine",
    dose: "20 mg",
    times: ["08:00", "20:00"],
    ...overrides,
  });
}

test("the same doses, typed differently and started on another day, are no difference", () => {
  const ownerItem = buildMedication({
    title: "fluoxetine",
    dose: "20MG",
    times: ["20:00", "08:00"],
    startDate: "2027-02-10",
  });
  expect(listMedicationDifferences([buildMedication()], [ownerItem], TODAY)).toEqual([]);
});

test.each([
  ["dose", { dose: "2.0 mg" }],
  ["set of times", { times: ["08:00"] }],
  ["recurrence", { recurrence: { type: "interval", intervalDays: 2 } }],
  ["end date", { endDate: "2027-03-10" }],
])("another %s is a difference", (_, overrides) => {
  const trainerItem = buildMedication(overrides);
  const ownerItem = buildMedication();
  expect(listMedicationDifferences([trainerItem], [ownerItem], TODAY)).toEqual([{ trainerItem, ownerItem }]);
});

test("a medication that the owner lacks is a difference", () => {
  const trainerItem = buildMedication();
  expect(listMedicationDifferences([trainerItem], [], TODAY)).toEqual([{ trainerItem, ownerItem: null }]);
});

test("finished courses and meals are ignored", () => {
  const trainerItems = [buildMedication({ endDate: "2027-02-28" }), buildRoutineItem()];
  expect(listMedicationDifferences(trainerItems, [], TODAY)).toEqual([]);
});
