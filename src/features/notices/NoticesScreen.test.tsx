import { screen, waitFor } from "@testing-library/react-native";
import { collections } from "@/domain/collections";
import { routes } from "@/domain/routes";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

test("lists the newest notice first and offers the earlier ones", async () => {
  const { userId } = signInWithDog();
  for (let number = 1; number <= 25; number += 1) {
    const content = { title: `Notice ${number}`, body: "", href: routes.today, dogId: null, actorIds: [] };
    fakeBackend.addRecord(collections.notices(userId), {
      ...content,
      id: `notice${number}`,
      kind: "session",
      createdAt: number,
    });
  }

  await renderApp(routes.notices);

  expect((await screen.findAllByTestId("notice"))[0]).toHaveTextContent(/Notice 25/);
  expect(screen.getByRole("button", { name: "Show earlier notices" })).toBeOnTheScreen();
});

test("the unread mark clears even when the newest notice was deleted", async () => {
  const { userId } = signInWithDog();
  fakeBackend.addRecord(collections.accounts, {
    id: userId,
    role: "family",
    planTier: "free",
    assistantCreditsUsed: 0,
    creditsPeriodStart: "2027-01-01",
    googleCalendarStatus: "disconnected",
    latestNoticeAt: 500,
    createdAt: 0,
  });

  await renderApp(routes.notices);

  await waitFor(() => expect(fakeBackend.sentWrites).toMatchObject([{ fields: { noticesReadAt: 500 } }]));
});
