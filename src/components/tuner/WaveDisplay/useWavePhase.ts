import { useRef } from "react";
import { Animated, Easing } from "react-native";

import { useAnimatedValue } from "@/hooks/useAnimatedValue";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useThrottledListener } from "@/hooks/useThrottledListener";
import type { Observable } from "@/lib/observable";
import {
  calculateDriftCyclesPerSecond,
  calculateOutOfTuneDeflection,
} from "@/lib/tuner/deflection";
import type { TunerState } from "@/lib/tuner/tunerState";

const UPDATE_INTERVAL_MS = 100;

/** Outlasts the interval, so that a late update does not stall the wave. */
const DRIFT_ANIMATION = {
  duration: 2.5 * UPDATE_INTERVAL_MS,
  easing: Easing.linear,
  useNativeDriver: true,
};

/** Beyond this, a displacement to the left would look like one to the right. */
const MAX_DISPLACEMENT_CYCLES = 0.25;

/**
 * Returns the wave's phase in cycles, which runs on the native driver and rests at a whole cycle.
 * With reduced motion the offset displaces the wave instead of driving it.
 */
export function useWavePhase(tuner: Observable<TunerState>): Animated.Value {
  const phase = useAnimatedValue(0);
  const targetPhaseRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function calculateTargetPhase(state: TunerState): number {
    if (isMotionReduced) return MAX_DISPLACEMENT_CYCLES * calculateOutOfTuneDeflection(state);
    const driftCycles = (calculateDriftCyclesPerSecond(state) * UPDATE_INTERVAL_MS) / 1000;
    return driftCycles === 0
      ? Math.round(targetPhaseRef.current)
      : targetPhaseRef.current + driftCycles;
  }

  useThrottledListener(tuner, UPDATE_INTERVAL_MS, (state) => {
    const toValue = calculateTargetPhase(state);
    if (toValue === targetPhaseRef.current) return;
    targetPhaseRef.current = toValue;
    if (isMotionReduced) phase.setValue(toValue);
    else Animated.timing(phase, { toValue, ...DRIFT_ANIMATION }).start();
  });

  return phase;
}
