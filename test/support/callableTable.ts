import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@/domain/dates";
import type { ErrorCode } from "@/domain/errors";
import { createDogProfile } from "@/domain/records/dog";
import { DEFAULT_ASSIGNMENT_SCHEDULE } from "@/domain/training/assignments";
import { allHandlers } from "../../functions/src/createFunctions";
import type { CallableScenario } from "./callableScenario";

type Actor = keyof CallableScenario["users"];

type Access = {
  /** The actor whose call succeeds. */
  caller: Actor;
  /** Empty for a callable that acts only on its caller's own account. */
  refusedActors: Actor[];
  /** What a caller needs at least; the default is an account. */
  needs?: "nothing" | "signIn" | "pro";
  /** The outcome of the valid call when it cannot succeed in this scenario. */
  expectedErrorCode?: ErrorCode;
};

const ACCOUNT: Access = { caller: "owner", refusedActors: [] };
const PUBLIC: Access = { ...ACCOUNT, needs: "nothing" };
const OWN_METHODOLOGY: Access = { caller: "trainer", refusedActors: [] };
const ANY_TRAINER: Access = { caller: "trainer", refusedActors: ["stranger", "helper", "owner"] };
const THEIR_TRAINER: Access = {
  caller: "trainer",
  refusedActors: ["stranger", "helper", "owner", "otherTrainer"],
};
const THEIR_PRO_TRAINER: Access = { ...THEIR_TRAINER, needs: "pro" };
const OWNER: Access = { caller: "owner", refusedActors: ["stranger", "helper", "trainer", "otherTrainer"] };
const OWNER_OR_TRAINER: Access = { caller: "trainer", refusedActors: ["stranger", "helper", "otherTrainer"] };
const MEMBER: Access = { caller: "invitee", refusedActors: ["stranger", "trainer", "otherTrainer"] };

const profile = createDogProfile("Waffle");
const milestoneId = "greetings";
const handoutBase64 = Buffer.from("Hand target\n\n1. Hold out your hand.\n2. Mark the touch.\n").toString(
  "base64",
);

function createSessionTimes(dayCount: number) {
  const start = Date.now() + dayCount * DAY_MS;
  return { start, end: start + 60 * MINUTE_MS };
}

function describeCallable(
  name: string,
  access: Access,
  buildInput: (scenario: CallableScenario) => object = () => ({}),
) {
  return {
    name,
    callable: allHandlers.find(({ callable }) => callable.name === name).callable,
    ...access,
    buildInput,
  };
}

/** Every callable, in an order in which each valid call succeeds after the ones before it. */
export const CALLABLE_TABLE = [
  describeCallable("getCapabilities", PUBLIC),
  describeCallable("sendAuthLink", PUBLIC, ({ users }) => ({
    mode: "signIn",
    email: users.owner.email,
    intent: {},
  })),
  describeCallable("completeSignUp", { ...ACCOUNT, needs: "signIn" }, ({ timezone }) => ({
    role: "family",
    displayName: "Sam",
    timezone,
  })),
  describeCallable("sendFeedback", ACCOUNT, () => ({ feedbackId: randomUUID(), text: "More treats." })),
  describeCallable("createOwnDog", ACCOUNT, ({ ownDogId }) => ({ dogId: ownDogId, profile })),
  describeCallable("setCalendarLink", ACCOUNT, () => ({ isEnabled: true })),
  describeCallable("getCalendarLink", ACCOUNT),
  describeCallable("rotateCalendarLink", ACCOUNT),

  describeCallable("createClient", { ...ANY_TRAINER, needs: "pro" }, ({ clientId }) => ({
    householdId: clientId,
    dogId: randomUUID(),
    profile,
    name: "Brandt",
    contactEmail: "brandt@treatpouch.test",
  })),
  describeCallable("addClientDog", THEIR_PRO_TRAINER, ({ clientId }) => ({
    householdId: clientId,
    dogId: randomUUID(),
    profile,
  })),
  describeCallable("renameClient", THEIR_PRO_TRAINER, ({ clientId }) => ({
    householdId: clientId,
    name: "Brandt-Lee",
  })),
  describeCallable("getClientInviteLink", THEIR_TRAINER, ({ clientId }) => ({ householdId: clientId })),
  describeCallable("removeClient", THEIR_TRAINER, ({ clientId }) => ({ householdId: clientId })),

  describeCallable("createInvite", OWNER, ({ householdId, inviteId }) => ({
    householdId,
    inviteId,
    label: "Walker",
  })),
  describeCallable("getInviteLink", OWNER, ({ householdId, inviteId }) => ({ householdId, inviteId })),
  describeCallable("emailInvite", OWNER, ({ householdId, inviteId }) => ({
    householdId,
    inviteId,
    email: "walker@treatpouch.test",
  })),
  describeCallable("cancelInvite", OWNER, ({ householdId, inviteId }) => ({ householdId, inviteId })),
  describeCallable("previewInvite", PUBLIC, ({ token }) => ({ token })),
  describeCallable("acceptInvite", { ...ACCOUNT, caller: "invitee" }, ({ token }) => ({ token })),
  describeCallable("leaveHousehold", MEMBER, ({ householdId }) => ({ householdId })),
  describeCallable("setHouseholdTimezone", OWNER, ({ householdId, timezone }) => ({ householdId, timezone })),

  describeCallable("addStarterLibrary", OWN_METHODOLOGY),
  describeCallable("parseImport", OWN_METHODOLOGY, () => ({
    fileName: "handout.txt",
    contentBase64: handoutBase64,
    usesAssistant: true,
  })),
  describeCallable("finishImport", THEIR_TRAINER, ({ importId }) => ({
    importId,
    accepted: [{ proposalId: "0", editedContent: null }],
  })),
  describeCallable("assignElements", THEIR_PRO_TRAINER, ({ dogId, elementId }) => ({
    dogId,
    assignments: [{ elementId, ...DEFAULT_ASSIGNMENT_SCHEDULE }],
  })),
  describeCallable("updateAssignment", THEIR_PRO_TRAINER, ({ dogId, elementId }) => ({
    dogId,
    assignmentId: elementId,
    changes: { note: "Use chicken.", steps: ["Hold out a hand."] },
  })),
  describeCallable("listAssignedCopies", OWN_METHODOLOGY, ({ elementId }) => ({ elementId })),
  describeCallable("updateAssignedCopies", { ...OWN_METHODOLOGY, needs: "pro" }, ({ elementId, dogId }) => ({
    elementId,
    replaceStepsDogIds: [dogId],
  })),
  describeCallable("removeAssignment", THEIR_PRO_TRAINER, ({ dogId, elementId }) => ({
    dogId,
    assignmentId: elementId,
  })),
  describeCallable("applyProgram", THEIR_PRO_TRAINER, ({ dogId, programId }) => ({ dogId, programId })),
  describeCallable("setSkillLevel", THEIR_PRO_TRAINER, ({ dogId, skillId }) => ({
    dogId,
    skillId,
    level: 2,
    comment: "At home.",
  })),
  describeCallable("removeSkillLevel", THEIR_PRO_TRAINER, ({ dogId, skillId }) => ({ dogId, skillId })),
  describeCallable("saveMilestone", THEIR_PRO_TRAINER, ({ dogId }) => ({
    dogId,
    milestoneId,
    goal: { title: "Calm greetings", targets: [] },
  })),
  describeCallable("tickMilestone", THEIR_PRO_TRAINER, ({ dogId }) => ({
    dogId,
    milestoneId,
    isTicked: true,
  })),
  describeCallable("moveMilestone", THEIR_PRO_TRAINER, ({ dogId }) => ({
    dogId,
    milestoneId,
    targetIndex: 0,
  })),
  describeCallable("deleteMilestone", THEIR_PRO_TRAINER, ({ dogId }) => ({ dogId, milestoneId })),

  describeCallable("bookSession", THEIR_PRO_TRAINER, ({ dogId, spareSessionId }) => ({
    dogId,
    sessionId: spareSessionId,
    ...createSessionTimes(1),
  })),
  describeCallable("moveSession", THEIR_PRO_TRAINER, ({ spareSessionId }) => ({
    sessionId: spareSessionId,
    ...createSessionTimes(2),
  })),
  describeCallable("cancelSession", THEIR_TRAINER, ({ spareSessionId }) => ({ sessionId: spareSessionId })),
  describeCallable("markFlagsSeen", THEIR_TRAINER, ({ dogId }) => ({ dogId, flagIds: ["flag1"] })),
  describeCallable("recordUnbookedSession", THEIR_PRO_TRAINER, ({ dogId, sessionId }) => ({
    dogId,
    sessionId,
    end: Date.now(),
  })),
  describeCallable("startManualDraft", THEIR_PRO_TRAINER, ({ sessionId }) => ({
    sessionId,
    requestId: "manual",
  })),
  describeCallable("discardDraft", THEIR_TRAINER, ({ sessionId }) => ({ sessionId, requestId: "manual" })),
  describeCallable("draftSession", THEIR_PRO_TRAINER, ({ sessionId }) => ({
    sessionId,
    requestId: "assisted",
    notes: "Touch is at level 3.",
    audio: null,
  })),
  describeCallable("confirmDraft", THEIR_PRO_TRAINER, ({ sessionId, skillId }) => ({
    sessionId,
    requestId: "assisted",
    content: {
      assessments: [{ skillId, level: 3, comment: "" }],
      assignmentChanges: [],
      recap: "Good work.",
    },
  })),

  describeCallable("startGoogleConsent", ANY_TRAINER, () => ({ returnTarget: "web" })),
  describeCallable("connectGoogleCalendar", { ...ANY_TRAINER, expectedErrorCode: "conflict" }, () => ({
    state: "stale",
    code: "stale",
  })),
  describeCallable("syncGoogleCalendar", ANY_TRAINER),
  describeCallable("disconnectGoogleCalendar", ANY_TRAINER),

  describeCallable("exportData", ACCOUNT, () => ({ cursor: null })),
  describeCallable("unlinkTrainer", OWNER_OR_TRAINER, ({ householdId, users }) => ({
    householdId,
    trainerId: users.trainer.id,
  })),
  describeCallable("archiveDog", OWNER, ({ dogId }) => ({ dogId })),
  describeCallable("removeMember", OWNER, ({ householdId, users }) => ({
    householdId,
    memberId: users.helper.id,
  })),
  describeCallable("deleteAccount", { ...ACCOUNT, caller: "invitee", needs: "signIn" }),
];
