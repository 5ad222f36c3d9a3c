export { BookSessionScreen as default } from "@/features/sessions/BookSessionScreen";
