import { combineSlices } from "@reduxjs/toolkit";

import { settingsSlice } from "./settings/slice";

export const rootReducer = combineSlices(settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
