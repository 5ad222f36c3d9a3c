import type { LocalDate } from "./dates";
import type { ElementType } from "./records/element";
import type { RoutineItem } from "./records/plan";
import type { Role } from "./records/user";

/** The paths by which one area of the app, a notice or a link opens another area's screen. */
export const routes = {
  /** Redirects to Welcome, a held invite, Trainer Home or Today. */
  start: "/",
  welcome: "/welcome",
  signIn: "/sign-in",
  signUp: (role: Role) => `/sign-up?role=${role}`,
  invite: (token: string) => `/invite/${token}`,
  pasteInvite: "/join",
  privacy: "/privacy",
  terms: "/terms",

  today: "/today",
  todayOn: (date: LocalDate) => `/today?date=${date}`,
  plan: "/plan",
  progress: "/progress",
  household: "/household",
  task: (dogId: string, taskId: string) => `/dogs/${dogId}/tasks/${taskId}`,
  exercise: (dogId: string, assignmentId: string) => `/dogs/${dogId}/exercises/${assignmentId}`,
  newDog: "/dogs/new",
  dogProfile: (dogId: string) => `/dogs/${dogId}/profile`,
  /** With `date`, the form starts as a one-off task on that date. */
  newRoutineItem: (dogId: string, kind: RoutineItem["kind"], date?: LocalDate) =>
    `/dogs/${dogId}/routine/new?kind=${kind}${date ? `&date=${date}` : ""}`,
  routineItem: (dogId: string, itemId: string) => `/dogs/${dogId}/routine/${itemId}`,
  arrangeDay: (dogId: string, date: LocalDate) => `/dogs/${dogId}/arrange?date=${date}`,
  calendarLink: "/calendar-link",
  recaps: (dogId: string) => `/dogs/${dogId}/recaps`,

  trainerHome: "/home",
  clients: "/clients",
  newClient: "/client/new",
  client: (householdId: string) => `/client/${householdId}`,
  /** The dog's page for its trainer or self-trainer. */
  dogTraining: (dogId: string) => `/dogs/${dogId}/training`,
  assignElement: (dogId: string) => `/dogs/${dogId}/assign`,
  briefing: (dogId: string) => `/dogs/${dogId}/briefing`,
  programs: "/programs",
  sessions: "/sessions",
  bookSession: (dogId?: string) => `/session/new${dogId ? `?dogId=${dogId}` : ""}`,
  session: (sessionId: string) => `/session/${sessionId}`,
  sessionNotes: (sessionId: string) => `/session/${sessionId}/notes`,
  questions: "/questions",
  questionThread: (dogId: string, threadId: string) => `/dogs/${dogId}/questions/${threadId}`,
  /** The methodology as a trainer's tab. */
  methodology: "/methodology",
  /** The same list as an inner screen, for self-trainers. */
  library: "/library",
  newElement: (type: ElementType) => `/elements/new?type=${type}`,
  element: (elementId: string) => `/elements/${elementId}`,
  importHandout: "/imports/new",

  notices: "/notices",
  settings: "/settings",
  notificationSettings: "/settings/notifications",
  googleCalendarSettings: "/settings/google-calendar",
  feedback: "/settings/feedback",
} as const;
