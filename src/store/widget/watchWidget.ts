import { watchProjection } from "../watchProjection";
import { deriveTimeline, selectTimelineInputs } from "./deriveTimeline";

export const watchWidget = watchProjection({
  selectInputs: selectTimelineInputs,
  deriveValue: deriveTimeline,
  applyValue:
    (timeline) =>
    (_dispatch, _getState, { widget }) =>
      widget.setTimeline(timeline),
});
