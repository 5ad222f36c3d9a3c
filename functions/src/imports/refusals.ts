import { AppError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";

const REFUSAL_MESSAGES = {
  empty: "This file is empty. There's no text in it to import.",
  scanned: "This file is a scan or a picture, with no text to read. Choose the original document instead.",
  locked: "This file is locked with a password. Save a copy without one and choose that.",
  damaged: "This file is damaged and can't be opened. Save or export it again and choose the new copy.",
  notUtf8: "This text file isn't saved as UTF-8. Save it again with UTF-8 as the encoding.",
  notText: "This file has hidden characters that aren't text. Save it again as plain UTF-8 text.",
  tooManyPages: `This file is longer than ${LIMITS.handoutPageCount} pages. Split it and import each part.`,
  tooLargeUnpacked: `This file is too large: it unpacks to more than ${LIMITS.handoutUnpackedBytes / 2 ** 20} MB. Remove some pictures or split it.`,
  tooManySections: `This file has more than ${LIMITS.handoutProposalCount.toLocaleString("en-US")} sections. Split it and import each part.`,
};

export function createRefusal(cause: keyof typeof REFUSAL_MESSAGES): AppError {
  return new AppError("invalidInput", REFUSAL_MESSAGES[cause]);
}
