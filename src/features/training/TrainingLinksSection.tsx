import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";

type Link = { icon: IconName; title: string; subtitle?: string; href: string };

function listLinks(dog: Dog): Link[] {
  const profileLink: Link = { icon: "dog", title: "Dog profile", href: routes.dogProfile(dog.id) };
  const programsLink: Link = { icon: "playlist-check", title: "Your programs", href: routes.programs };
  if (dog.trainerId === null) {
    return [
      { icon: "book-open-variant", title: "Your methodology", href: routes.library },
      programsLink,
      profileLink,
    ];
  }
  return [
    { icon: "calendar-plus", title: "Book a session", href: routes.bookSession(dog.id) },
    { icon: "text-box-outline", title: "Session recaps", href: routes.recaps(dog.id) },
    {
      icon: "account-group-outline",
      title: dog.joinedOn === null ? "Client and invite" : "Client",
      subtitle: dog.householdName,
      href: routes.client(dog.householdId),
    },
    profileLink,
    programsLink,
  ];
}

export function TrainingLinksSection({ dog }: { dog: Dog }): ReactElement {
  return (
    <Section title="More">
      <View>
        {listLinks(dog).map(({ href, ...rowProps }) => (
          <Row key={href} {...rowProps} onPress={() => router.push(href)} />
        ))}
      </View>
    </Section>
  );
}
