import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type LocalState = { values: Record<string, unknown> };

const initialState: LocalState = { values: {} };

/** Per-account state that stays on this device, such as the selected dog. */
export const localSlice = createSlice({
  name: "local",
  initialState,
  reducers: {
    setValue(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      state.values[payload.name] = payload.value;
    },
  },
});
