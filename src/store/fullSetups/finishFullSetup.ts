import { addLogEntry } from "../setupLog/addLogEntry";
import type { AppThunk } from "../types";
import { clearFullSetup } from "./slice";

/** Turns the Full setup in progress, if there is one, into one log entry. */
export function finishFullSetup(profileId: string): AppThunk {
  return (dispatch, getState) => {
    const setup = getState().fullSetups[profileId];
    if (!setup) return;

    dispatch(addLogEntry({ ...setup.after, before: setup.before, profileId, source: "fullSetup" }));
    dispatch(clearFullSetup(profileId));
  };
}
