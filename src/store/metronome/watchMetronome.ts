import { watchSelector } from "../listeners";
import type { AppThunk } from "../types";
import { selectPattern } from "./selectors";

/** Passes every change of the pattern to the playing metronome. */
export const watchMetronome: AppThunk = (dispatch, _getState, { metronome }) => {
  dispatch(watchSelector(selectPattern, metronome.setPattern));
};
