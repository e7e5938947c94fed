import type { RandomGenerator } from "@/lib/random";

import type { Control, ScreenView } from "./inspectScreen";
import { pickWeightedItem } from "./random";

/** The probability of leaving a screen grows with its taps, so that no long list absorbs the run. */
const EXIT_PROBABILITY = { perTap: 0.005, maximum: 0.7 };

/** Picks controls at random, with weights that spread the taps over all controls and screens. */
export function createExplorer(random: RandomGenerator) {
  const tapCountsByScreen = new Map<string, number>();
  /** By screen name and label. `destination` is the screen that showed after the last tap. */
  const controlHistory = new Map<string, { tapCount: number; destination: string }>();

  function getScreenTapCount(screenName: string): number {
    return tapCountsByScreen.get(screenName) ?? 0;
  }

  function getHistory(screenName: string, { label }: Control) {
    return controlHistory.get(`${screenName}/${label}`) ?? { tapCount: 0, destination: screenName };
  }

  function pickLeastTapped(controls: Control[], getTapCount: (control: Control) => number) {
    return pickWeightedItem(random, controls, (control) => 1 / (1 + getTapCount(control)) ** 2);
  }

  function pickExit({ screenName, controls }: ScreenView): Control {
    // The first control of a pushed screen or a sheet closes it.
    const exits = controls.filter(
      (control, index) => index === 0 || getHistory(screenName, control).destination !== screenName,
    );
    return pickLeastTapped(exits, (control) =>
      getScreenTapCount(getHistory(screenName, control).destination),
    );
  }

  return {
    tapCountsByScreen,
    pickControl(view: ScreenView): Control {
      const { screenName, controls } = view;
      const { perTap, maximum } = EXIT_PROBABILITY;
      if (random() < Math.min(maximum, perTap * getScreenTapCount(screenName)))
        return pickExit(view);
      return pickLeastTapped(controls, (control) => getHistory(screenName, control).tapCount);
    },
    recordTap(screenName: string, control: Control, destination: string) {
      const tapCount = getHistory(screenName, control).tapCount + 1;
      controlHistory.set(`${screenName}/${control.label}`, { tapCount, destination });
      tapCountsByScreen.set(screenName, getScreenTapCount(screenName) + 1);
    },
  };
}
