import type { ReactElement } from "react";

import type { DisplayProps } from "../displayLayout";
import { NoteReadout } from "../NoteReadout";
import { GaugeScale, OffsetTicks } from "./GaugeScale";
import { Needle } from "./Needle";

export function NeedleDisplay({ tuner, lockedTarget, scale }: DisplayProps): ReactElement {
  return (
    <>
      <NoteReadout tuner={tuner} scale={scale} lockedTarget={lockedTarget} top={82} />
      <GaugeScale tuner={tuner} scale={scale} />
      <OffsetTicks tuner={tuner} />
      <Needle tuner={tuner} scale={scale} />
    </>
  );
}
