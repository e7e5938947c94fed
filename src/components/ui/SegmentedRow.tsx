import type { ReactElement } from "react";

import type { SingleChoiceProps } from "./Chip";
import { ControlRow } from "./rows";
import { SegmentedControl } from "./SegmentedControl";

/** The control has no intrinsic width, so a segment's is estimated from the longest label. */
const SEGMENT_WIDTH = { minimum: 56, padding: 16, perCharacter: 8.5 };

/** The label takes the free width, so the control grows only on a line of its own. */
const LABEL_FLEX_GROW = 1000;

interface SegmentedRowProps<Value> extends SingleChoiceProps<Value> {
  title: string;
  subtitle?: string;
}

export function SegmentedRow<Value>({
  options,
  value,
  onChange,
  ...labelProps
}: SegmentedRowProps<Value>): ReactElement {
  const characterCount = Math.max(...options.map((option) => option.label.length));
  const segmentWidth = Math.max(
    SEGMENT_WIDTH.minimum,
    SEGMENT_WIDTH.padding + SEGMENT_WIDTH.perCharacter * characterCount,
  );

  return (
    <ControlRow {...labelProps} labelFlexGrow={LABEL_FLEX_GROW}>
      <SegmentedControl
        options={options}
        value={value}
        onChange={onChange}
        style={{ width: segmentWidth * options.length, maxWidth: "100%", flexGrow: 1 }}
      />
    </ControlRow>
  );
}
