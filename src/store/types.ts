import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";

import type { AppServices } from "@/services/services";

import type { RootState } from "./rootReducer";

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
