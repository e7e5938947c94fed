import { createContext } from "react";
import type { View } from "react-native";

import { createObservable, type MutableObservable } from "@/lib/observable";

export interface StepText {
  title: string;
  message: string;
}

export interface MountedTarget {
  /** The tabs share one host, so a target's name is unique only within its route. */
  routeKey: string | undefined;
  name: string;
  view: View;
  scrollIntoView: () => void;
}

export interface Step extends StepText {
  target: MountedTarget;
}

export interface ActiveTour {
  id: string;
  /** Never empty. */
  steps: Step[];
  onEnd: () => void;
}

interface TourHostState {
  targets: MutableObservable<MountedTarget[]>;
  activeTour: MutableObservable<ActiveTour | null>;
  isTransitioning: MutableObservable<boolean>;
}

export function createTourHostState(): TourHostState {
  return {
    targets: createObservable<MountedTarget[]>([]),
    activeTour: createObservable<ActiveTour | null>(null),
    isTransitioning: createObservable(false),
  };
}

/** Outside a `TourHost`, targets render their children and no tour is drawn. */
export const TourHostContext = createContext(createTourHostState());
