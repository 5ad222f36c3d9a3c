export { CalendarLinkScreen as default } from "@/features/calendarLink/CalendarLinkScreen";
