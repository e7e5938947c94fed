import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { createSinePath } from "@/components/drawing/sinePath";
import { useSetting } from "@/hooks/useAppStore";
import type { Settings } from "@/store/settings/slice";
import { applyOpacity, usePalette } from "@/themes";

import { DIAL_SIZE, NeedleDial, RetroDial } from "./dials";
import { PreviewCanvas } from "./PreviewCanvas";

const WAVE = { startX: 8, endX: 92, centerY: DIAL_SIZE.height / 2, cycleCount: 3.5 };
const WAVE_PATH = createSinePath({ ...WAVE, amplitude: -19 });
const MIRRORED_WAVE_PATH = createSinePath({ ...WAVE, amplitude: 12 });

const DRAWINGS = { needle: NeedleDrawing, led: LedDrawing, wave: WaveDrawing };

export function DisplayPreview({ display }: Pick<Settings, "display">): ReactElement {
  const Drawing = DRAWINGS[display];

  return (
    <PreviewCanvas {...DIAL_SIZE}>
      <Drawing />
    </PreviewCanvas>
  );
}

function NeedleDrawing(): ReactElement {
  const palette = usePalette();
  return useSetting("theme") === "retro" ? <RetroDial /> : <NeedleDial palette={palette} />;
}

function LedDrawing(): ReactElement {
  const { highlight, inTune, outOfTune } = usePalette();
  const sideLeds = [
    { x: 9, fill: applyOpacity(outOfTune, 0.3) },
    { x: 20, fill: applyOpacity(outOfTune, 0.6) },
    { x: 31, fill: outOfTune },
    { x: 61, fill: highlight },
    { x: 72, fill: highlight },
    { x: 83, fill: highlight },
  ];

  return (
    <>
      {sideLeds.map((led) => (
        <Rect key={led.x} {...led} y={24} width={8} height={20} rx={3} />
      ))}
      <Rect x={43} y={17} width={14} height={34} rx={4.5} fill={inTune} />
    </>
  );
}

function WaveDrawing(): ReactElement {
  const { inTune } = usePalette();

  return (
    <>
      <Path d={MIRRORED_WAVE_PATH} stroke={inTune} strokeOpacity={0.3} strokeWidth={1.4} />
      <Path d={WAVE_PATH} stroke={inTune} strokeWidth={2.6} />
    </>
  );
}
