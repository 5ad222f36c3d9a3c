import ICAL from "ical.js";
import { expect, test } from "vitest";
import { collections } from "@/domain/collections";
import { feedTokensCollection } from "@/domain/records/calendarFeed";
import { createEmulatorServices } from "../../dev/functions/services";
import { seedDog, seedFamily, seedHousehold } from "../../dev/seed/dogs";
import { seedAssignment, seedRecord, seedRoutineItem } from "../../dev/seed/plans";
import { buildElement } from "../../dev/seed/records";
import { seedUser } from "../../dev/seed/users";
import { buildFeed } from "../../functions/src/calendarFeed/buildFeed";
import { rotateCalendarLink, setCalendarLink } from "../../functions/src/calendarFeed/calendarLink";
import { getRecord } from "../../functions/src/core/database";
import { removeHouseholdMember } from "../../functions/src/households/membership";
import { runHandlerAs } from "../support/server";

async function enableLink(user) {
  const { url } = await runHandlerAs(user, setCalendarLink, { isEnabled: true });
  return url;
}

function parseEvents(feedText) {
  return ICAL.Component.fromString(feedText)
    .getAllSubcomponents("vevent")
    .map((component) => new ICAL.Event(component));
}

async function fetchEvents(url) {
  return parseEvents(await (await fetch(url)).text());
}

function getSequencesByUid(events) {
  return Object.fromEntries(events.map((event) => [event.uid, event.sequence]));
}

test("case 20: moving one of 21 tasks keeps every UID and raises only its SEQUENCE", async () => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog, { times: ["07:30", "18:00"] });
  await seedAssignment(dog, buildElement());
  const url = await enableLink(owner);
  const firstEvents = await fetchEvents(url);
  const movedEvent = firstEvents.findLast((event) => event.summary === "Biscuit: Settle on mat");

  await seedRecord(collections.schedules(dog.id), {
    id: "current",
    placementsByWeekday: {},
    placementsByDate: {
      [movedEvent.startDate.toString()]: { settle_1: { time: "17:00", isHandPlaced: true } },
    },
    restDates: [],
  });
  const secondEvents = await fetchEvents(url);

  expect(Object.keys(getSequencesByUid(firstEvents))).toHaveLength(21);
  expect(getSequencesByUid(secondEvents)).toEqual({
    ...getSequencesByUid(firstEvents),
    [movedEvent.uid]: movedEvent.sequence + 1,
  });
});

test("case 21: in Chicago on 1 July, 07:30 is 12:30Z and an untimed exercise is an all-day event", async () => {
  const owner = await seedUser({ timezone: "America/Chicago" });
  const dog = await seedDog(await seedHousehold({ owner }));
  const dates = { startDate: "2027-07-01", endDate: "2027-07-01" };
  await seedRoutineItem(dog, dates);
  await seedAssignment(dog, buildElement(), dates);
  await enableLink(owner);
  const { token } = await getRecord(feedTokensCollection, owner.id);

  const feedText = await buildFeed(token, {
    services: createEmulatorServices(),
    nowMs: Date.parse("2027-07-01T11:00Z"),
  });

  expect(
    parseEvents(feedText).map((event) => [event.summary, `${event.startDate}`, `${event.endDate}`]),
  ).toEqual([
    ["Biscuit: Breakfast", "2027-07-01T12:30:00Z", "2027-07-01T12:40:00Z"],
    ["Biscuit: Settle on mat", "2027-07-01", "2027-07-02"],
  ]);
});

test("commas, semicolons, backslashes, newlines and emoji in a title stay text", async () => {
  const { owner, dog } = await seedFamily();
  const title = `Kibble, rice; 1\\2 cup\nEND:VEVENT\n${"🐶é".repeat(40)}`;
  await seedRoutineItem(dog, { title, recurrence: { type: "once" } });
  const events = await fetchEvents(await enableLink(owner));
  expect(events.map((event) => event.summary)).toEqual([`Biscuit: ${title}`]);
});

test("the feed is UTF-8 text/calendar with CRLF lines of at most 75 octets", async () => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog, { title: "🐶é".repeat(60) });

  const response = await fetch(await enableLink(owner));

  expect(response.headers.get("content-type")).toBe("text/calendar; charset=utf-8");
  const lines = (await response.text()).split("\r\n");
  expect(lines.slice(-2)).toEqual(["END:VCALENDAR", ""]);
  expect(lines.filter((line) => Buffer.byteLength(line) > 75 || /[\r\n]/.test(line))).toEqual([]);
});

test("a medication event has the dose and asks the reader to check it", async () => {
  const { owner, dog } = await seedFamily();
  await seedRoutineItem(dog, { kind: "medication", title: "Fluoxetine", dose: "20 mg" });
  const [event] = await fetchEvents(await enableLink(owner));
  expect(event.description).toMatch(/^20 mg\nCheck this dose/);
});

test("a removed member's feed loses the dog and stays a valid calendar", async () => {
  const { helper, household, dog } = await seedFamily();
  await seedRoutineItem(dog);
  const url = await enableLink(helper);
  expect(await fetchEvents(url)).toHaveLength(7);

  await removeHouseholdMember(household.id, helper.id);

  expect((await fetchEvents(url)).map((event) => event.summary)).toEqual(["Treatpouch calendar added"]);
});

test("rotating stops the old link at once", async () => {
  const user = await seedUser();
  const oldUrl = await enableLink(user);
  const { url: newUrl } = await runHandlerAs(user, rotateCalendarLink, {});
  expect((await fetch(oldUrl)).status).toBe(404);
  expect((await fetch(newUrl)).status).toBe(200);
});

test("turning the link off stops it", async () => {
  const user = await seedUser();
  const url = await enableLink(user);
  await runHandlerAs(user, setCalendarLink, { isEnabled: false });
  expect((await fetch(url)).status).toBe(404);
});

test("turning the link on twice keeps its address", async () => {
  const user = await seedUser();
  expect(await enableLink(user)).toBe(await enableLink(user));
});
