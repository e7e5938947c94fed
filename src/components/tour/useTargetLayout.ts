import { type RefObject, useEffect, useState } from "react";
import type { View } from "react-native";
import { shallowEqual } from "react-redux";

import type { Rect } from "@/lib/geometry";

import { measureView } from "../ui";
import type { MountedTarget } from "./context";

/** No event reports that a view moved with an ancestor, so its position is polled. */
const MEASURE_INTERVAL_MS = 60;

interface TargetLayout {
  target: MountedTarget;
  /** Relative to the overlay, which cancels any offset of the system bars or a modal screen. */
  targetRect: Rect;
  frame: Rect;
}

async function measureLayout(target: MountedTarget, overlay: View): Promise<TargetLayout> {
  const [frame, rect] = await Promise.all([measureView(overlay), measureView(target.view)]);
  return {
    target,
    targetRect: { ...rect, x: rect.x - frame.x, y: rect.y - frame.y },
    frame: { ...frame, x: 0, y: 0 },
  };
}

function isSameLayout(layout: TargetLayout, other: TargetLayout | null): boolean {
  return (
    shallowEqual(layout.targetRect, other?.targetRect) && shallowEqual(layout.frame, other?.frame)
  );
}

/** Scrolls `target` into view and returns its layout, or null until it has stopped moving. */
export function useTargetLayout(
  target: MountedTarget,
  overlayRef: RefObject<View | null>,
): TargetLayout | null {
  const [stableLayout, setStableLayout] = useState<TargetLayout | null>(null);

  useEffect(() => {
    let previousLayout: TargetLayout | null = null;
    let publishedLayout: TargetLayout | null = null;

    async function updateLayout(): Promise<void> {
      if (overlayRef.current === null) return;
      const layout = await measureLayout(target, overlayRef.current);

      // The frame differs on the first measurement, and after a rotation.
      if (!shallowEqual(layout.frame, previousLayout?.frame)) target.scrollIntoView();
      if (isSameLayout(layout, previousLayout) && !isSameLayout(layout, publishedLayout)) {
        publishedLayout = layout;
        setStableLayout(layout);
      }
      previousLayout = layout;
    }

    void updateLayout();
    const timer = setInterval(updateLayout, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [target, overlayRef]);

  return stableLayout?.target === target ? stableLayout : null;
}
