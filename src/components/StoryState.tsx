import { useState, type ReactNode } from "react";

type StoryStateProps<Value> = {
  initialValue: Value;
  children: (input: { value: Value; onChange: (value: Value) => void }) => ReactNode;
};

/** Holds the state of a controlled component in a story. */
export function StoryState<Value>({
  initialValue,
  children: renderStory,
}: StoryStateProps<Value>): ReactNode {
  const [value, setValue] = useState(initialValue);
  return renderStory({ value, onChange: setValue });
}
