import { updateProfile } from "../profiles/slice";
import { addLogEntry } from "../setupLog/addLogEntry";
import { clearToolDrafts } from "../toolDrafts/slice";
import type { AppThunk } from "../types";
import { clearRestringProgress } from "./slice";

/** Records new strings as of today. The string reminder follows `lastRestringAt`. */
export function finishRestring(profileId: string): AppThunk {
  return (dispatch) => {
    const { date } = dispatch(addLogEntry({ profileId, source: "restring" }));
    dispatch(updateProfile({ id: profileId, lastRestringAt: date }));
    dispatch(clearRestringProgress(profileId));
    dispatch(clearToolDrafts(profileId));
  };
}
