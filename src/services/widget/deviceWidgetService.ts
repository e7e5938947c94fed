import { requireWidgetModule } from "../../../modules/truepeg-widget";
import type { WidgetService } from "./WidgetService";

/** The Android adapter. iOS has its own file. */
export function createDeviceWidgetService(): WidgetService {
  const widgetModule = requireWidgetModule();
  return { setTimeline: (entries) => widgetModule.setTimeline(JSON.stringify(entries)) };
}
