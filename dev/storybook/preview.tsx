import type { Preview } from "@storybook/react-native";
import { View } from "react-native";
import { KeyboardProvider } from "@/components/ui/keyboard";

const preview: Preview = {
  decorators: [
    (Story, { parameters }) => (
      <KeyboardProvider>
        <View className={`flex-1 gap-12 bg-page ${parameters.layout === "fullscreen" ? "" : "p-16"}`}>
          <Story />
        </View>
      </KeyboardProvider>
    ),
  ],
};

export default preview;
