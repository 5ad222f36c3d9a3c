import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Heading, Text } from "@/components/ui/Text";
import { formatSessionTimes, type SessionTimes } from "@/domain/coaching/sessionTimes";
import { getLocalDate } from "@/domain/dates";
import { joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";

export function SessionHeading({
  dogName,
  session,
}: {
  dogName: string;
  session: SessionTimes | null;
}): ReactElement {
  const { timezone } = useCurrentUser().profile;
  const formatter = useFormatter();
  return (
    <View>
      <Heading variant="display">{dogName}</Heading>
      {session && (
        <Text color="soft">
          {joinDetails([
            formatter.formatDate(getLocalDate(session.start, timezone), "full"),
            formatSessionTimes(session, timezone, formatter),
          ])}
        </Text>
      )}
    </View>
  );
}
