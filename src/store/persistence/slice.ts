import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** "validation" is a change that was not written, because its schema rejects it. */
export type StorageFailure = "read" | "write" | "validation";

interface PersistenceState {
  /** Whether the first attempt to load has ended, successfully or not. */
  isLaunched: boolean;
  failure: StorageFailure | null;
  invalidCount: number;
}

const INITIAL_STATE: PersistenceState = { isLaunched: false, failure: null, invalidCount: 0 };

export const persistenceSlice = createSlice({
  name: "persistence",
  initialState: INITIAL_STATE,
  reducers: {
    finishLaunch(state) {
      state.isLaunched = true;
    },
    setStorageFailure(state, action: PayloadAction<StorageFailure | null>) {
      state.failure = action.payload;
    },
    setInvalidCount(state, action: PayloadAction<number>) {
      state.invalidCount = action.payload;
    },
  },
});

export const { finishLaunch, setInvalidCount, setStorageFailure } = persistenceSlice.actions;
