import { screen } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

const OWNER_CONTROL_PATTERN =
  /^(Invite a helper|Remove |End the link|Add a dog|Time zone|Session recaps|Our walker)/;

async function renderHouseholdAs(role: "owner" | "helper") {
  const { household, userId } = signInWithDog();
  fakeBackend.addRecord(collections.households, {
    ...household,
    ownerId: role === "owner" ? userId : "priya",
    memberIds: [userId, "priya"],
    memberNames: { ...household.memberNames, priya: "Priya Nair" },
    pendingInvites: [{ id: "invite", kind: "helper", label: "Our walker", createdAt: 0, expiresAt: 1 }],
  });
  await renderApp("/household");
  await screen.findByText("Priya Nair");
}

test("an owner has the controls that change the household", async () => {
  await renderHouseholdAs("owner");
  expect(screen.getAllByRole("button", { name: OWNER_CONTROL_PATTERN })).toHaveLength(7);
});

test("a helper has none of the owner's controls", async () => {
  await renderHouseholdAs("helper");
  expect(screen.queryAllByRole("button", { name: OWNER_CONTROL_PATTERN })).toHaveLength(0);
});
