import { parseDecimal } from "@/lib/text/decimal";
import type { AppStore } from "@/store/types";

import type { FakeServices } from "../fakeServices";

/** One state of a stand-in: a field of the dev panel, and the URL parameter `name`. */
export interface DevControl {
  name: string;
  label: string;
  /** The first is the default. A control without options takes free text, and defaults to "". */
  options: readonly string[];
  applyValue: (value: string) => void;
}

export interface DevContext {
  services: FakeServices;
  store: AppStore;
}

interface ChoiceControl<Value extends string> extends Omit<DevControl, "options" | "applyValue"> {
  options: readonly Value[];
  applyValue: (value: Value) => void;
}

export function createChoiceControl<Value extends string>(
  control: ChoiceControl<Value>,
): DevControl {
  return {
    ...control,
    applyValue(text) {
      const value = control.options.find((option) => option === text);
      if (value === undefined)
        throw new Error(`${control.name} must be one of ${control.options.join(", ")}: "${text}"`);
      control.applyValue(value);
    },
  };
}

export function parseNumberField(text: string, defaultValue: number): number {
  const result = parseDecimal(text);
  return result.status === "parsed" ? result.value : defaultValue;
}
