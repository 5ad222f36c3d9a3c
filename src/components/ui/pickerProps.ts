export type PickerProps = {
  mode: "date" | "time";
  label: string;
  /** "YYYY-MM-DD" in date mode and "HH:mm" in time mode. */
  value: string | null;
  onChange: (value: string) => void;
};
