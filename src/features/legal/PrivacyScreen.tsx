import type { ReactElement } from "react";
import { routes } from "@/domain/routes";
import { LegalScreen, type LegalSection } from "./LegalScreen";

const SECTIONS: LegalSection[] = [
  {
    title: "What we store",
    paragraphs: [
      "Your name, email address, time zone, preferences and plan, and what you add: dogs, routines, logs, notes, messages, methodology, clients, sessions and feedback.",
      "It is stored with Google Firebase. A copy of recent days stays on your device so that the app works offline. Signing out erases that copy.",
    ],
  },
  {
    title: "Who sees it",
    paragraphs: [
      "Everyone in a household sees its members' names and its dogs' profiles, plans, logs, questions and progress. A dog's trainer sees the same for that dog until either side ends the link.",
      "Your methodology, imports, session notes, transcripts and drafts are private to you. A family sees only the exercises assigned to their dog, and only the owner sees a recap, once the trainer confirms it.",
    ],
  },
  {
    title: "The assistant",
    paragraphs: [
      "The assistant uses an outside AI service, and we ask before sending it anything for the first time. It gets the handout, notes or recording that you choose, with the parts of your methodology and the dog's plan that it needs. We don't keep recordings or handout files on our server.",
    ],
  },
  {
    title: "Calendars, email and notifications",
    paragraphs: [
      "If you turn on the calendar link, anyone who has that link can read the plan in it. You can replace the link or turn it off at any time.",
      "If you connect Google Calendar, your sessions go into a calendar that Treatpouch creates there. We can't see your other calendars.",
      "Emails and push notifications pass through the services that deliver them. Payments are handled by the store, and we never see your card.",
    ],
  },
  {
    title: "Exporting and deleting",
    paragraphs: [
      "You can export your data or delete your account in Settings. Deleting ends your access at once. Your data is usually gone within minutes, and always within 30 days. The history of a dog that you delete is hidden from everyone and kept until you delete your account.",
      "Other people keep what is theirs. Your logs in someone else's household stay, without your name or notes. Families keep the plans and recaps that a trainer gave them, and a trainer keeps their own session notes.",
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalScreen
      title="Privacy"
      summary="We use your data only to run Treatpouch. There are no ads and no tracking, and nothing is sold."
      sections={SECTIONS}
      relatedPage={{ label: "Read the terms", href: routes.terms }}
    />
  );
}
