import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { collections } from "@/domain/collections";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { buildAssignment } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

const PROMPT = "Ask Dana a question";
const THREAD_PATH = routes.questionThread("biscuit", "settle");
const NO_TRAINER = { trainerId: null, trainerName: null };

function signInWithExercise() {
  const { dog, userId } = signInWithDog();
  fakeBackend.addRecord(collections.assignments(dog.id), buildAssignment());
  return { dog, userId };
}

function addReplies(dog: Dog, replyCount: number) {
  for (let number = 1; number <= replyCount; number += 1) {
    const author = { authorId: "dana", authorName: "Dana" };
    const message = {
      ...author,
      id: `reply${number}`,
      threadId: "settle",
      text: `Reply ${number}`,
      createdAt: number,
    };
    fakeBackend.addRecord(collections.messages(dog.id), message);
  }
}

test("sends the trimmed text through the outbox", async () => {
  const { userId } = signInWithExercise();
  await renderApp(THREAD_PATH);

  fireEvent.changeText(await screen.findByLabelText(PROMPT), " He chews the mat.\n");
  fireEvent.press(screen.getByRole("button", { name: "Send" }));

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([
      { fields: { text: "He chews the mat.", threadId: "settle", authorId: userId } },
    ]),
  );
});

test("a message over the limit names the limit and cannot be sent", async () => {
  signInWithExercise();
  await renderApp(THREAD_PATH);

  fireEvent.changeText(await screen.findByLabelText(PROMPT), "a".repeat(4_001));

  expect(screen.getByText("Keep this to 4,000 characters or fewer.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a half-written message survives leaving the screen", async () => {
  signInWithExercise();
  await renderApp(THREAD_PATH);
  fireEvent.changeText(await screen.findByLabelText(PROMPT), "He chews");

  await act(async () => router.replace(routes.notices));
  await act(async () => router.replace(THREAD_PATH));

  expect(await screen.findByLabelText(PROMPT)).toHaveDisplayValue("He chews");
});

test("earlier messages load on request", async () => {
  addReplies(signInWithExercise().dog, 8);
  await renderApp(THREAD_PATH);
  expect(await screen.findAllByTestId("message")).toHaveLength(5);

  fireEvent.press(screen.getByRole("button", { name: "Show earlier messages" }));

  await waitFor(() => expect(screen.getAllByTestId("message")).toHaveLength(8));
});

test("opening a thread saves one read mark", async () => {
  addReplies(signInWithExercise().dog, 3);

  await renderApp(THREAD_PATH);

  await waitFor(() =>
    expect(fakeBackend.sentWrites).toMatchObject([{ documentId: "biscuit_settle", fields: { readAt: 3 } }]),
  );
});

test("without a trainer, the thread is addressed to the household", async () => {
  const { dog, userId } = signInWithExercise();
  fakeBackend.addRecord(collections.dogs, { ...dog, ...NO_TRAINER, memberIds: [userId, "priya"] });

  await renderApp(THREAD_PATH);

  expect(await screen.findByLabelText("Write to the household")).toBeOnTheScreen();
});

test("an owner with no trainer and no helpers keeps old messages but has no composer", async () => {
  const { dog } = signInWithExercise();
  fakeBackend.addRecord(collections.dogs, { ...dog, ...NO_TRAINER });
  addReplies(dog, 1);

  await renderApp(THREAD_PATH);

  expect(await screen.findByText("Reply 1")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send" })).toBeNull();
});
