import { selectIsPro } from "../entitlement/selectors";
import { addAppListener } from "../listeners";
import type { AppThunk } from "../types";
import { selectToolSound } from "./selectors";

/** Keeps a playing tone at the stored tuning and volume, and stops it when Pro lapses. */
export const watchTones: AppThunk = (dispatch, getState, { toneSampler }) => {
  function updatePlayingSound(): void {
    const playingSound = toneSampler.sound.getValue();
    if (playingSound === null) return;
    const sound = selectToolSound(getState(), playingSound.tool);
    if (!selectIsPro(getState())) toneSampler.stop();
    else if (sound !== playingSound) toneSampler.updateSound(sound);
  }

  dispatch(
    addAppListener({
      predicate: (_action, state, previousState) => state !== previousState,
      effect: updatePlayingSound,
    }),
  );
};
