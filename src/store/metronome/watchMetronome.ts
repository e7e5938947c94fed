import { addAppListener } from "../listeners";
import type { AppThunk } from "../types";
import { selectPattern } from "./selectors";

/** Passes every change of the pattern to the playing metronome. */
export const watchMetronome: AppThunk = (dispatch, getState, { metronome }) => {
  dispatch(
    addAppListener({
      predicate: (_, state, previousState) => selectPattern(state) !== selectPattern(previousState),
      effect: () => metronome.setPattern(selectPattern(getState())),
    }),
  );
};
