import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type StorageFailure = "read" | "write";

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
    addInvalidCount(state, action: PayloadAction<number>) {
      state.invalidCount += action.payload;
    },
  },
});

export const { addInvalidCount, finishLaunch, setStorageFailure } = persistenceSlice.actions;
