import type { StorybookConfig } from "@storybook/react-native";

const config: StorybookConfig = { stories: ["../../src/components/**/*.stories.tsx"], deviceAddons: [] };

export default config;
