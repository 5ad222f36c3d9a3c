export { GoogleCalendarScreen as default } from "@/features/googleCalendar/GoogleCalendarScreen";
