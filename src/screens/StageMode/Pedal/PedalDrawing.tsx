import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { VStack } from "@/components/ui";
import { PEDAL_ACTIONS, type PedalAction } from "@/store/pedal/slice";
import { usePalette } from "@/themes";

const SWITCHES = {
  previous: { x: 10, chevronPath: "M55 32 L43 44 L55 56" },
  next: { x: 130, chevronPath: "M165 32 L177 44 L165 56" },
};

/** A two-switch pedal from above, with the switch of `activeAction` lit. */
export function PedalDrawing({ activeAction }: { activeAction?: PedalAction }): ReactElement {
  const palette = usePalette();

  return (
    <VStack aria-hidden align="center">
      <Svg width={220} height={88}>
        <Rect
          x={0.5}
          y={0.5}
          width={219}
          height={87}
          rx={26}
          fill={palette.card}
          stroke={palette.track}
        />
        <Circle cx={110} cy={26} r={4} fill={activeAction ? palette.inTune : palette.track} />
        <Path
          d="M102 50 H118 M102 57 H118 M102 64 H118"
          stroke={palette.track}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {PEDAL_ACTIONS.map((action) => (
          <G key={action}>
            <Rect
              x={SWITCHES[action].x}
              y={10}
              width={80}
              height={68}
              rx={17}
              fill={action === activeAction ? palette.inTune : palette.highlight}
            />
            <Path
              d={SWITCHES[action].chevronPath}
              fill="none"
              stroke={action === activeAction ? palette.background : palette.secondaryLabel}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        ))}
      </Svg>
    </VStack>
  );
}
