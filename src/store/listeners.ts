import { addListener } from "@reduxjs/toolkit";

import type { AppServices } from "@/services/services";

import type { RootState } from "./rootReducer";
import type { AppDispatch, AppThunk } from "./types";

export const addAppListener = addListener.withTypes<RootState, AppDispatch, AppServices>();

/** Calls `onChange` after each action that changes the result of `selectValue`. */
export function watchSelector<Value>(
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectValue(state) !== selectValue(previousState),
        effect: () => onChange(selectValue(getState())),
      }),
    );
  };
}
