import type { ReactElement } from "react";
import { LIMITS } from "@/domain/limits";
import { routes } from "@/domain/routes";
import { LegalScreen, type LegalSection } from "./LegalScreen";

const SECTIONS: LegalSection[] = [
  {
    title: "Your dog's care",
    paragraphs: [
      "Treatpouch gives no veterinary or dosing advice. Follow your vet's instructions, and stop any exercise that worries you or your dog.",
      "Reminders can be late or missing, and a device that is offline can't know what others have logged. Check with your household before giving a dose you're unsure about.",
    ],
  },
  {
    title: "What you write",
    paragraphs: [
      "What you add stays yours. You allow us to store it and show it to the people you share it with. Import only material that you have the right to use.",
      "A family keeps the exercises and recaps that a trainer gave them, even after the link ends or the trainer leaves.",
      "The assistant can make mistakes. Check its drafts before you accept or confirm them.",
    ],
  },
  {
    title: "Free and Pro",
    paragraphs: [
      `The free plan covers one dog of your own and ${LIMITS.monthlyCredits.free} assistant credits a month. Following a trainer's plan and helping in a household are always free.`,
      `Pro adds clients, more dogs and ${LIMITS.monthlyCredits.pro} credits a month. It renews at the price shown when you subscribe, until you cancel in the store where you bought it. Deleting your account doesn't cancel it. When Pro ends, nothing is deleted.`,
    ],
  },
  {
    title: "Being kind",
    paragraphs: [
      "Don't use Treatpouch to harass anyone, send unwanted invites or share anything unlawful. We may suspend an account that does.",
      "An owner can remove anyone from their household, and either side can end a trainer link.",
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalScreen
      title="Terms"
      summary="Treatpouch helps you plan and record a dog's day. Decisions about the dog stay with you, your trainer and your vet."
      sections={SECTIONS}
      relatedPage={{ label: "Read about privacy", href: routes.privacy }}
    />
  );
}
