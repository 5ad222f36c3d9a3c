import { buildStarterElements } from "./starterElement";

export const starterManagement = buildStarterElements("management", [
  {
    key: "visitor-gate",
    title: "Use a gate when visitors arrive",
    body: "Before you open the door, settle your dog behind a gate with something to lick or chew. Say hello once everyone is calm.",
    helpsWith: ["greeting", "overexcited"],
  },
  {
    key: "window-view",
    title: "Block the view of the street",
    body: "Close the blinds or add frosted film where your dog keeps watch, so there is less to bark at.",
    helpsWith: ["worried", "settle"],
  },
  {
    key: "long-line",
    title: "Use a long line in open spaces",
    body: "Until recall is reliable, clip a long line to a well-fitting harness, never to a collar.",
    helpsWith: ["recall"],
  },
  {
    key: "clear-surfaces",
    title: "Clear counters and floors",
    body: "Put food, shoes and trash out of reach, and leave out a few things that your dog may chew.",
    helpsWith: ["leave-it", "drop"],
  },
]);

export const starterHealth = buildStarterElements("health", [
  {
    key: "rest",
    title: "Protect nap time",
    body: "Give your dog a quiet spot where nobody disturbs them. Adult dogs sleep about half the day, and puppies need more.",
    helpsWith: ["overexcited", "relaxed"],
  },
  {
    key: "comfort-check",
    title: "Check for discomfort",
    body: "Watch for limping, stiffness, scratching or a change in appetite. A sudden change in behavior is a reason to call your vet.",
    helpsWith: ["worried", "handling"],
  },
  {
    key: "treat-budget",
    title: "Count treats as food",
    body: "Keep treats pea-sized and use part of each meal for training. Never use grapes, raisins, chocolate, onions or anything with xylitol.",
  },
]);
