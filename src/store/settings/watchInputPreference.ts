import { watchSelector } from "../listeners";
import type { AppThunk } from "../types";

/** Passes `inputPref`, and every change of it, to the microphone. */
export const watchInputPreference: AppThunk = (dispatch, getState, { microphone }) => {
  function applyPreference(): void {
    microphone.setAutoSwitch(getState().settings.inputPref === "auto");
  }

  applyPreference();
  dispatch(watchSelector((state) => state.settings.inputPref, applyPreference));
};
