import { Platform, Share } from "react-native";
import { shareLink } from "./share";

test("the share sheet gets the link once, in the field that the platform reads", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await shareLink({ message: "Join us", url: "https://example.com/invite" });

  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: "Join us", url: "https://example.com/invite" },
      android: { message: "Join us\nhttps://example.com/invite" },
    }),
  );
});
