import { clamp } from "@/lib/math";
import type { Observable } from "@/lib/observable";

/** expo-audio has no volume ramp, so a fade is ten steps of one frame each. */
const STEP_COUNT = 10;
const STEP_INTERVAL_MS = 16;

interface Fader {
  /** From 0 to 1. */
  getLevel: () => number;
  /** Replaces a running fade, whose promise then resolves. */
  fadeTo: (level: 0 | 1) => Promise<void>;
}

/** Android pauses timers in the background, so there a fade jumps to its end. */
export function createFader(
  initialLevel: 0 | 1,
  isInForeground: Observable<boolean>,
  onChange: () => void,
): Fader {
  let stepIndex = initialLevel * STEP_COUNT;
  let endRunningFade: (() => void) | undefined;

  function fadeTo(level: 0 | 1): Promise<void> {
    endRunningFade?.();
    const targetIndex = level * STEP_COUNT;

    return new Promise((resolve) => {
      const timer = setInterval(() => advanceFade(1), STEP_INTERVAL_MS);
      const unsubscribe = isInForeground.subscribe(() => advanceFade(STEP_COUNT));

      function endFade(): void {
        clearInterval(timer);
        unsubscribe();
        resolve();
      }

      function advanceFade(stepCount: number): void {
        stepIndex += clamp(targetIndex - stepIndex, -stepCount, stepCount);
        onChange();
        if (stepIndex === targetIndex) endFade();
      }

      endRunningFade = endFade;
      advanceFade(isInForeground.getValue() ? 1 : STEP_COUNT);
    });
  }

  return { fadeTo, getLevel: () => Math.sin((Math.PI / 2) * (stepIndex / STEP_COUNT)) ** 2 };
}
