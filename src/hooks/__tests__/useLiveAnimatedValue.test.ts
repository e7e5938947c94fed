import { renderHook } from "@testing-library/react-native";
import { Animated } from "react-native";

import { createObservable } from "@/lib/observable";

import { useIsScreenFocused } from "../useIsScreenFocused";
import { useLiveAnimatedValue } from "../useLiveAnimatedValue";

jest.mock("../useIsScreenFocused");

const timingSpy = jest.spyOn(Animated, "timing");

function renderUnfocusedMeter(initialLevel: number) {
  const level = createObservable(initialLevel);
  jest.mocked(useIsScreenFocused).mockReturnValue(false);
  const { rerender } = renderHook(() => useLiveAnimatedValue(level, (value) => value));

  function focusScreen() {
    jest.mocked(useIsScreenFocused).mockReturnValue(true);
    rerender({});
  }

  return { level, focusScreen };
}

function listAnimationTargets() {
  return timingSpy.mock.calls.map(([, { toValue }]) => toValue);
}

it("starts no animation on an unfocused screen", () => {
  const { level } = renderUnfocusedMeter(0.8);

  level.setValue(0);

  expect(listAnimationTargets()).toEqual([]);
});

it("moves to the current value when its screen regains the focus", () => {
  const { level, focusScreen } = renderUnfocusedMeter(0.8);
  level.setValue(0);

  focusScreen();

  expect(listAnimationTargets()).toEqual([0]);
});
