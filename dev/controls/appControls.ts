import { REFERENCE_RANGE_HZ, updateSettings } from "@/store/settings/slice";

import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

export function createAppControls({ services, store }: DevContext): DevControl[] {
  return [
    {
      name: "time",
      label: "Clock, ISO 8601",
      options: [],
      applyValue(text) {
        if (text !== "") services.clock.setTime(new Date(text));
      },
    },
    createChoiceControl({
      name: "appState",
      label: "App state",
      options: ["foreground", "background"],
      applyValue: (value) => services.system.isInForeground.setValue(value === "foreground"),
    }),
    createChoiceControl({
      name: "theme",
      label: "Theme",
      options: ["unchanged", "default", "retro"],
      applyValue(theme) {
        if (theme !== "unchanged") store.dispatch(updateSettings({ theme }));
      },
    }),
    createChoiceControl({
      name: "display",
      label: "Display",
      options: ["unchanged", "needle", "led", "wave"],
      applyValue(display) {
        if (display !== "unchanged") store.dispatch(updateSettings({ display }));
      },
    }),
    createChoiceControl({
      name: "tours",
      label: "Tours",
      options: ["unchanged", "off", "replay"],
      applyValue(value) {
        if (value === "off") store.dispatch(updateSettings({ areToursEnabled: false }));
        if (value === "replay")
          store.dispatch(updateSettings({ areToursEnabled: true, toursSeen: {} }));
      },
    }),
    createChoiceControl({
      name: "invalidEdit",
      label: "Make an edit that its schema rejects",
      options: ["off", "on"],
      applyValue(value) {
        if (value === "on")
          store.dispatch(updateSettings({ refHz: REFERENCE_RANGE_HZ.maximum + 1 }));
      },
    }),
    createChoiceControl({
      name: "renderError",
      label: "Error in Settings and About",
      options: ["off", "on"],
      applyValue(value) {
        services.system.state.isAppVersionFailing = value === "on";
      },
    }),
  ];
}
