import { useIsFocused, useRoute } from "@react-navigation/native";
import { use, useEffect, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useObservable, useObservableSelector } from "@/hooks/useObservable";
import { markTourSeen, selectIsTourDue } from "@/store/settings/slice";

import { useIsAnySheetOpen } from "../ui";
import { type StepText, TourHostContext } from "./context";

/** Lets the player see the screen first, and a permission check replace its content. */
const START_DELAY_MS = 600;

export interface Tour {
  /** The key in `toursSeen`: the route's name, or another id for a second tour of one screen. */
  id: string;
  /**
   * Texts by `TourTarget` name, in order. A first visit's tour waits for the first step's target.
   * Any other step is skipped when its target is not rendered.
   */
  steps: Record<string, StepText>;
}

interface TourControls {
  isTourActive: boolean;
  /** False while none of the tour's targets is rendered. */
  canReplayTour: boolean;
  replayTour: () => void;
  /** Ends the tour and marks it as seen, as Skip does. */
  endTour: () => void;
}

/** Returns true once `condition` has been true for `delayMs` without interruption. */
function useDelayedCondition(condition: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [condition, delayMs]);

  return condition && hasElapsed;
}

/** Shows `tour` on the calling screen's first visit. `TabScreen` and `StackScreen` call this. */
export function useTour(tour: Tour | undefined): TourControls {
  const dispatch = useAppDispatch();
  const host = use(TourHostContext);
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  const isTransitioning = useObservable(host.isTransitioning);
  const isAnySheetOpen = useIsAnySheetOpen();
  const isDue = useAppSelector((state) => tour !== undefined && selectIsTourDue(state, tour.id));
  const [isReplaying, setIsReplaying] = useState(false);

  const targets = useObservable(host.targets).filter((target) => target.routeKey === routeKey);
  const stepEntries = Object.entries(tour?.steps ?? {});
  const steps = stepEntries.flatMap(([name, text]) => {
    const target = targets.find((candidate) => candidate.name === name);
    return target ? [{ ...text, target }] : [];
  });
  const [firstStepName] = stepEntries[0] ?? [];

  const canShow = isFocused && !isTransitioning && !isAnySheetOpen && steps.length > 0;
  const canStart = canShow && isDue && steps[0].target.name === firstStepName;
  const isTourActive = useDelayedCondition(canStart, START_DELAY_MS) || (canShow && isReplaying);

  function endTour(): void {
    setIsReplaying(false);
    if (tour) dispatch(markTourSeen(tour.id));
  }

  // Runs after every render, because the steps follow the language and the mounted targets.
  useEffect(() => {
    if (!tour || !isTourActive) return undefined;
    host.activeTour.setValue({ id: tour.id, steps, onEnd: endTour });
    return () => host.activeTour.setValue(null);
  });

  return {
    isTourActive,
    canReplayTour: steps.length > 0,
    replayTour: () => setIsReplaying(true),
    endTour,
  };
}

/** Whether a tour covers the calling screen. */
export function useIsTourActive(): boolean {
  return useObservableSelector(use(TourHostContext).activeTour, (tour) => tour !== null);
}
