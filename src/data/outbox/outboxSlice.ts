import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { QueuedWrite, Write } from "./write";

export type OutboxState = { writes: QueuedWrite[] };

const initialState: OutboxState = { writes: [] };

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    appendWrite(state, { payload: write }: PayloadAction<Write>) {
      state.writes.push({ ...write, sequence: (state.writes.at(-1)?.sequence ?? 0) + 1, isRefused: false });
    },
    removeWrite(state, { payload: writeId }: PayloadAction<string>) {
      state.writes = state.writes.filter((write) => write.id !== writeId);
    },
    setRefused(state, { payload }: PayloadAction<{ writeId: string; isRefused: boolean }>) {
      const write = state.writes.find(({ id }) => id === payload.writeId);
      if (write) write.isRefused = payload.isRefused;
    },
  },
});
