import { fireEvent } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import type { ReactTestInstance } from "react-test-renderer";

import type { RandomGenerator } from "@/lib/random";

import type { Control } from "./inspectScreen";
import { pickItem } from "./random";

/** Returns a description of the gesture, for the trace. */
type Gesture = (element: ReactTestInstance, random: RandomGenerator) => string;

const NUMBERS = ["", ..."0,25 .3 2 1.6 8 96 140 648 7/8 2+2+3 4/64 0 -1 99999 .".split(" ")];
const TEXTS = [
  "",
  " ",
  " Kâtibim ",
  "Encore ".repeat(90),
  ..."Friday baglama a Am7 120 🎸 ( {{name}} constructor".split(" "),
];

const pressButton: Gesture = (element, random) => {
  const pressName = hasLongPress(element) && random() < 0.3 ? "longPress" : "press";
  const pressNames = pressName === "press" && random() < 0.1 ? ["press", "press"] : [pressName];
  for (const eventName of pressNames.flatMap((name) => ["pressIn", name, "pressOut"]))
    fireEvent(element, eventName);
  return pressNames.join(", ");
};

function hasLongPress(element: ReactTestInstance | null): boolean {
  if (element === null) return false;
  const { onPress, onLongPress } = element.props;
  return onPress ? onLongPress !== undefined : hasLongPress(element.parent);
}

const typeText: Gesture = (element, random) => {
  const { keyboardType, inputMode, maxLength, multiline } = element.props;
  const isNumeric = /num|decimal/.test(keyboardType ?? inputMode ?? "");
  const text = pickItem(random, isNumeric ? NUMBERS : TEXTS).slice(0, maxLength);
  const isSubmitted = !multiline && random() < 0.5;
  fireEvent(element, "focus");
  fireEvent.changeText(element, text);
  if (isSubmitted) fireEvent(element, "submitEditing", { nativeEvent: { text } });
  fireEvent(element, "blur");
  return `${isSubmitted ? "submit" : "type"} ${JSON.stringify(text.slice(0, 20))}`;
};

const moveSlider: Gesture = (element, random) => {
  const { minimumValue, maximumValue, step } = element.props;
  const distance = pickItem(random, [0, random(), 1]) * (maximumValue - minimumValue);
  const value = minimumValue + (step ? step * Math.round(distance / step) : distance);
  fireEvent(element, "valueChange", value);
  fireEvent(element, "slidingComplete", value);
  return `slide to ${value}`;
};

const pickDate: Gesture = (element, random) => {
  const timestamp = Date.now() - Math.round(random() * 365 * millisecondsInDay);
  fireEvent(element, "change", { nativeEvent: { timestamp, utcOffset: 0 } });
  return `pick ${new Date(timestamp).toISOString()}`;
};

const GESTURES: Record<Control["kind"], Gesture> = {
  button: pressButton,
  field: typeText,
  slider: moveSlider,
  datePicker: pickDate,
};

/** Returns a description of the gesture, for the trace. */
export function operateControl({ kind, element }: Control, random: RandomGenerator): string {
  return GESTURES[kind](element, random);
}
