import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { Canvas, CANVAS, CANVAS_CENTER } from "@/components/drawing/Canvas";
import { createSinePath } from "@/components/drawing/sinePath";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { createRange } from "@/lib/math";
import { usePalette } from "@/themes";

const FULL_WIDTH_SINE = { startX: 0, endX: CANVAS.width, centerY: CANVAS_CENTER.y };

/** A string that vibrates in its third harmonic. */
export function GeneralPicture(): ReactElement {
  const palette = usePalette();

  return (
    <Canvas>
      {createRange(-6, 7).map((step) => (
        <Path
          key={step}
          d={createSinePath({ ...FULL_WIDTH_SINE, amplitude: step * 7.2, cycleCount: 1.5 })}
          fill="none"
          stroke={palette.inTune}
          strokeWidth={Math.abs(step) === 6 ? 2.2 : 1.2}
          opacity={0.16 + 0.14 * Math.abs(step)}
        />
      ))}
    </Canvas>
  );
}

export function PrecisionPicture(): ReactElement {
  const palette = usePalette();
  const { formatSigned } = useNumberFormat();
  const scaleLabels = [-2, -1, 1, 2].map((cents) => ({
    text: formatSigned(cents),
    x: 170 + cents * 70,
    y: 102,
  }));

  return (
    <Canvas
      labels={[
        { text: formatSigned(0.1, 1), x: 170, y: 29, fontSize: 28, color: "inTune" },
        ...scaleLabels,
      ]}
    >
      <Rect x={135} y={56} width={70} height={38} rx={7} fill={palette.inTune} opacity={0.16} />
      {createRange(-21, 22).map((tenths) => {
        const isMajor = tenths % 10 === 0;
        return (
          <Path
            key={tenths}
            d={`M${170 + tenths * 7} ${isMajor ? "62v26" : "68v14"}`}
            stroke={isMajor ? palette.secondaryLabel : palette.track}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        );
      })}
      <Path d="M177 53v44" stroke={palette.inTune} strokeWidth={3.5} strokeLinecap="round" />
    </Canvas>
  );
}

export function LedPicture(): ReactElement {
  const palette = usePalette();

  return (
    <Canvas>
      <G fill={palette.inTune}>
        <Rect x={147} y={11} width={46} height={94} rx={18} opacity={0.1} />
        <Rect x={152} y={16} width={36} height={84} rx={13} opacity={0.2} />
        <Rect x={157} y={21} width={26} height={74} rx={8} />
      </G>
      {[-1, 1].flatMap((side) =>
        createRange(0, 6).map((index) => (
          <Rect
            key={`${side},${index}`}
            x={163 + side * (37 + index * 21)}
            y={33 + index * 2}
            width={14}
            height={50 - index * 4}
            rx={5}
            fill={side < 0 && index < 3 ? palette.outOfTune : palette.wood}
            opacity={side < 0 && index < 3 ? 0.85 - index * 0.28 : 1}
          />
        )),
      )}
    </Canvas>
  );
}

export function WavePicture(): ReactElement {
  const palette = usePalette();
  const path = createSinePath({ ...FULL_WIDTH_SINE, amplitude: 40, cycleCount: 4.5 });

  return (
    <Canvas>
      <G fill="none" strokeLinejoin="round">
        <Path d="M170 8v100" stroke={palette.track} strokeDasharray="3 4" />
        {[1, 2, 3].map((step) => (
          <Path
            key={step}
            d={path}
            transform={`translate(${-7 * step} 0)`}
            stroke={palette.outOfTune}
            strokeWidth={1.4}
            opacity={0.65 - 0.17 * step}
          />
        ))}
        <Path d={path} stroke={palette.inTune} strokeWidth={9} opacity={0.16} />
        <Path d={path} stroke={palette.inTune} strokeWidth={3} />
      </G>
    </Canvas>
  );
}
