import { type ReactElement, useId } from "react";
import { G, Path } from "react-native-svg";

import { usePalette } from "@/themes";

import { WoodGradient } from "../WoodGradient";
import type { BodyProps, SoundboardShape, StringLayout } from "./geometry";
import { HarpBody } from "./HarpBody";
import { Rosette } from "./Rosette";
import { BridgedZitherBody, LongZitherBody, TrapezoidZitherBody } from "./zitherBodies";

const BODIES = {
  harp: HarpBody,
  zither: TrapezoidZitherBody,
  longZither: LongZitherBody,
  bridgedZither: BridgedZitherBody,
  lute: LuteBody,
};

interface SoundboardBodyProps {
  shape: SoundboardShape;
  layouts: StringLayout[];
}

/** The wooden frame, which no reading changes. */
export function SoundboardBody({ shape, layouts }: SoundboardBodyProps): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const Body = BODIES[shape];

  return (
    <G stroke={palette.track} strokeLinecap="round" strokeLinejoin="round">
      <WoodGradient id={gradientId} />
      <Body layouts={layouts} woodFill={`url(#${gradientId})`} />
    </G>
  );
}

function LuteBody({ woodFill }: BodyProps): ReactElement {
  const palette = usePalette();

  return (
    <G>
      <Path
        d="M104 1H240C252 1 300 62 300 128C300 190 244 219 172 219S44 190 44 128C44 62 92 1 104 1Z"
        fill={woodFill}
      />
      <Rosette x={172} y={92} radius={48} />
      <Path d="M96 184H248" stroke={palette.metal} strokeWidth={7} />
    </G>
  );
}
