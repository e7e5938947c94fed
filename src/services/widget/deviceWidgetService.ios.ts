import { createWidget } from "expo-widgets";

import { getLocalTimeMs } from "@/lib/practice/localDate";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/themes";

import { TunerWidget } from "./TunerWidget";
import type { WidgetService } from "./WidgetService";

export function createDeviceWidgetService(): WidgetService {
  // The name must match app.json and plugins/widget/TunerWidget.swift.
  const widget = createWidget("TunerWidget", TunerWidget);

  return {
    async setTimeline(entries) {
      widget.updateTimeline(
        entries.map(({ date, content }) => ({
          date: new Date(getLocalTimeMs(date)),
          props: { content, lightPalette: LIGHT_PALETTE, darkPalette: DARK_PALETTE },
        })),
      );
    },
  };
}
