import { buildStarterElements } from "./starterElement";

export const starterSkills = buildStarterElements("skill", [
  { key: "check-in", title: "Check in", body: "Looks to their person, when asked and by choice." },
  { key: "sit", title: "Sit", body: "Sits on one cue, with no food in sight.", requires: ["knows-marker"] },
  {
    key: "settle",
    title: "Settle",
    body: "Lies down and relaxes while life goes on nearby.",
    requires: ["waits-calmly"],
  },
  {
    key: "recall",
    title: "Come when called",
    body: "Turns at the first call and comes all the way back.",
    requires: ["check-in"],
  },
  {
    key: "loose-leash",
    title: "Loose-leash walking",
    body: "Keeps the leash slack and follows changes of pace and direction.",
    requires: ["check-in", "eats-outside"],
  },
  {
    key: "leave-it",
    title: "Leave it",
    body: "Turns away from food or an object when asked.",
    requires: ["waits-calmly"],
  },
  { key: "drop", title: "Drop", body: "Happily lets go of whatever they are holding." },
  {
    key: "wait",
    title: "Wait",
    body: "Pauses at doors, curbs and the car until released.",
    requires: ["waits-calmly"],
  },
  { key: "greeting", title: "Calm greetings", body: "Says hello with four paws on the floor." },
  {
    key: "handling",
    title: "Comfortable with handling",
    body: "Chooses to stay for brushing and for ear and paw checks.",
  },
]);

export const starterStates = buildStarterElements("state", [
  {
    key: "relaxed",
    title: "Relaxed",
    body: "A loose body, soft eyes and slow breathing. Takes treats gently. This is the best time to teach something new.",
  },
  {
    key: "overexcited",
    title: "Overexcited",
    body: "Jumping, mouthing, barking or snatching treats. Ask for less, slow down, and offer sniffing or a rest.",
  },
  {
    key: "worried",
    title: "Worried",
    body: "Lip licking, yawning, turning away, a low tail or refusing food. Add distance and let the dog choose. Never punish a growl: it's useful information.",
  },
]);

export const starterCapabilities = buildStarterElements("capability", [
  {
    key: "knows-marker",
    title: "Understands the marker",
    body: "Expects a reward after the marker word, and repeats what earned it.",
  },
  {
    key: "eats-outside",
    title: "Can eat outdoors",
    body: "Feels safe enough to take treats away from home. A dog who can't eat needs an easier place first.",
  },
  {
    key: "waits-calmly",
    title: "Can wait calmly",
    body: "Copes with a short delay before getting something they want.",
  },
]);
