import { configureStore } from "@reduxjs/toolkit";

import type { AppServices } from "@/services/services";

import { rootReducer } from "./rootReducer";
import type { AppStore } from "./types";

export function createAppStore(services: AppServices): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
}
