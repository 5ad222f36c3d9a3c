export type SharedLink = { message: string; url: string };

/** "copied" means that the platform has no share sheet and the link is on the clipboard instead. */
export type ShareResult = "presented" | "copied";
