import { addListener } from "@reduxjs/toolkit";

import type { AppServices } from "@/services/services";

import type { RootState } from "./rootReducer";
import type { AppDispatch } from "./types";

export const addAppListener = addListener.withTypes<RootState, AppDispatch, AppServices>();
