import type { AppThunk } from "../types";
import { selectActiveInstrument, selectTuningById } from "./selectors";
import { setInstrument, type TuningSelection, updateSelection } from "./slice";

/** Activates a tuning, untransposed, together with its instrument. The capo stays. */
export function setTuning(tuningId: string): AppThunk {
  return (dispatch, getState) => {
    const tuning = selectTuningById(getState(), tuningId);
    if (!tuning) throw new Error(`tuningId does not resolve: "${tuningId}"`);

    const { instrumentId } = tuning;
    dispatch(updateSelection({ instrumentId, changes: { tuningId, transposition: 0 } }));
    dispatch(setInstrument(instrumentId));
  };
}

export function setTransposition(transposition: number): AppThunk {
  return updateActiveSelection({ transposition });
}

export function setCapo(capo: number): AppThunk {
  return updateActiveSelection({ capo });
}

function updateActiveSelection(changes: Partial<TuningSelection>): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateSelection({ instrumentId: selectActiveInstrument(getState()).id, changes }));
  };
}
