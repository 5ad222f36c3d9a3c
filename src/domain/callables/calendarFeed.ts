import { z } from "zod";
import { defineCallable } from "../callable";

/** `url` is null while the caller's calendar link is off. */
const calendarLinkSchema = z.object({ url: z.string().nullable() });

export const getCalendarLinkCallable = defineCallable({
  name: "getCalendarLink",
  input: z.object({}),
  output: calendarLinkSchema,
});

/** Enabling a link that is already on keeps its address. */
export const setCalendarLinkCallable = defineCallable({
  name: "setCalendarLink",
  input: z.object({ isEnabled: z.boolean() }),
  output: calendarLinkSchema,
});

export const rotateCalendarLinkCallable = defineCallable({
  name: "rotateCalendarLink",
  input: z.object({}),
  output: calendarLinkSchema,
});
