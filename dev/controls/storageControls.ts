import type { FakeStorageService } from "../storage-fake";
import { createChoiceControl, type DevControl } from "./DevControl";

/** Unlike the other controls, these apply before the app loads its stored state. */
export function createStorageControls(storage: FakeStorageService): DevControl[] {
  return [
    createChoiceControl({
      name: "storage",
      label: "Storage",
      options: ["working", "readsFail", "writesFail"],
      applyValue(value) {
        storage.state.areReadsFailing = value === "readsFail";
        storage.state.areWritesFailing = value === "writesFail";
      },
    }),
  ];
}
