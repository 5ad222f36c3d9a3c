import { collections } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import { getAllDaySpan } from "@/domain/households/feedEvents";
import { queryMemberDogs } from "@/domain/queries/dogs";
import { queryFeedToken } from "@/domain/queries/households";
import type { FeedToken } from "@/domain/records/calendarFeed";
import { routes } from "@/domain/routes";
import { findRecord, listRecords } from "../core/database";
import type { RequestContext } from "../core/handler";
import { listDogEvents, type FeedEvent } from "./listDogEvents";

/** RFC 5545 requires at least one component, so an empty plan has this event on the day the link was made. */
function buildLinkCreatedEvent({ createdAt }: FeedToken): FeedEvent {
  return {
    ...getAllDaySpan(getLocalDate(createdAt, "utc")),
    id: `link-${createdAt}`,
    sequence: 0,
    revisedAt: createdAt,
    summary: "Treatpouch calendar added",
    description: "Meals, walks, medication and practice appear here once they are planned.",
    href: routes.today,
  };
}

/** Builds the feed of the dogs that the token's user is a member of now. Null for an unknown token. */
export async function buildFeed(token: string, { services, nowMs }: RequestContext): Promise<string | null> {
  const [feedToken] = await listRecords(queryFeedToken(token));
  if (!feedToken || !(await findRecord(collections.accounts, feedToken.id))) return null;
  const dogs = await listRecords(queryMemberDogs(feedToken.id));
  const events = (await Promise.all(dogs.map((dog) => listDogEvents(dog, nowMs)))).flat();
  const { renderCalendar } = await import("./renderCalendar");
  return renderCalendar(
    events.length > 0 ? events : [buildLinkCreatedEvent(feedToken)],
    services.getPublicUrl(),
  );
}
