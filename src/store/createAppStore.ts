import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import type { AppServices } from "@/services/services";

import { mergeStoredEntries, rootReducer } from "./rootReducer";
import type { AppStore } from "./types";

export function createAppStore(services: AppServices): AppStore {
  const listeners = createListenerMiddleware({ extra: services });

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would walk years of records on every action.
        immutableCheck: false,
        serializableCheck: { ignoreState: true, ignoredActions: [mergeStoredEntries.type] },
      }).prepend(listeners.middleware),
  });
}
