import { getLocalDate } from "@/lib/practice/localDate";
import type { Clock } from "@/services/clock/Clock";
import type { WidgetContent, WidgetEntry, WidgetService } from "@/services/widget/WidgetService";

export interface FakeWidgetService extends WidgetService {
  /** Returns what the widget shows at the clock's time, or undefined for its default. */
  getContent: () => WidgetContent | undefined;
}

export function createFakeWidgetService(clock: Clock): FakeWidgetService {
  let timeline: WidgetEntry[] = [];

  return {
    async setTimeline(entries) {
      timeline = entries;
    },
    getContent() {
      const today = getLocalDate(clock.getNowMs());
      return timeline.findLast((entry) => entry.date <= today)?.content;
    },
  };
}
