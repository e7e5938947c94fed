import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Circle, G, Path, Rect } from "react-native-svg";

import { Canvas, type CanvasLabel } from "@/components/drawing/Canvas";
import { createSinePath } from "@/components/drawing/sinePath";
import { createRange } from "@/lib/math";
import { type ColorName, usePalette } from "@/themes";

/** A strong, a normal, a muted and a normal beat. */
const BEAT_COLORS: { top: ColorName; bottom: ColorName }[] = [
  { top: "inTune", bottom: "inTune" },
  { top: "wood", bottom: "metal" },
  { top: "wood", bottom: "wood" },
  { top: "wood", bottom: "metal" },
];

export function MetronomePicture(): ReactElement {
  const palette = usePalette();

  return (
    <Canvas>
      {BEAT_COLORS.map(({ top, bottom }, index) => (
        <G key={index} transform={`translate(${16 + index * 79} 0)`}>
          <Rect y={15} width={71} height={30} rx={10} fill={palette[top]} />
          <Rect y={49} width={71} height={30} rx={10} fill={palette[bottom]} />
          <Circle cx={17} cy={95} r={5} fill={palette[bottom]} />
          <Circle cx={37} cy={95} r={3} fill={palette[bottom]} />
          <Circle cx={55} cy={95} r={3} fill={palette[bottom]} />
        </G>
      ))}
    </Canvas>
  );
}

/** Each black key's index is that of the white key on its right. */
const BLACK_KEY_INDICES = [1, 2, 4, 5, 6, 8, 9, 11, 12, 13];
const PLAYED_KEY_INDEX = 5;

export function ToneGeneratorPicture(): ReactElement {
  const palette = usePalette();

  return (
    <Canvas>
      <Path
        d={createSinePath({ startX: 17, endX: 323, centerY: 27, amplitude: 15, cycleCount: 10 })}
        fill="none"
        stroke={palette.inTune}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      {createRange(0, 14).map((index) => (
        <Rect
          key={index}
          x={17 + index * 22}
          y={52}
          width={20}
          height={52}
          rx={4}
          fill={index === PLAYED_KEY_INDEX ? palette.inTune : palette.metalHighlight}
        />
      ))}
      {BLACK_KEY_INDICES.map((index) => (
        <Rect
          key={index}
          x={9 + index * 22}
          y={49}
          width={14}
          height={34}
          rx={3}
          fill={palette.sheet}
        />
      ))}
    </Canvas>
  );
}

/** A major triad, whose frequencies are as 4 : 5 : 6. */
const DRONE_VOICES = [
  { degree: "5", centerY: 26, cycleCount: 9, opacity: 0.45 },
  { degree: "3", centerY: 58, cycleCount: 7.5, opacity: 0.7 },
  { degree: "1", centerY: 90, cycleCount: 6, opacity: 1 },
];

export function DronePicture(): ReactElement {
  const palette = usePalette();
  const labels = DRONE_VOICES.map<CanvasLabel>(({ degree, centerY }) => ({
    text: degree,
    x: 29,
    y: centerY,
    color: "label",
  }));

  return (
    <Canvas labels={labels}>
      {DRONE_VOICES.map(({ centerY, cycleCount, opacity }) => (
        <G key={centerY}>
          <Circle cx={29} cy={centerY} r={12} fill={palette.wood} />
          <Path
            d={createSinePath({ startX: 50, endX: 322, centerY, amplitude: 13, cycleCount })}
            fill="none"
            stroke={palette.inTune}
            strokeWidth={2.5}
            strokeLinecap="round"
            opacity={opacity}
          />
        </G>
      ))}
    </Canvas>
  );
}

const SONG_ROWS = [
  { song: "previous", y: 26 },
  { song: "current", y: 58 },
  { song: "next", y: 90 },
] as const;

export function SetlistPicture(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const labels = SONG_ROWS.flatMap<CanvasLabel>(({ song, y }) => {
    const color = song === "current" ? "background" : "label";
    return [
      { text: t(`pro.pictures.${song}.title`), x: 48, y, fontSize: 13, color, isLeftAligned: true },
      { text: t(`pro.pictures.${song}.tuning`), x: 288, y, color },
    ];
  });

  return (
    <Canvas labels={labels}>
      {SONG_ROWS.map(({ song, y }) => (
        <Rect
          key={song}
          x={12}
          y={y - 14}
          width={316}
          height={28}
          rx={9}
          fill={song === "current" ? palette.inTune : palette.fill}
        />
      ))}
      <Path d="M26 52l11 6l-11 6Z" fill={palette.background} />
      <Path
        d="M25 23h12m-12 6h12M25 87h12m-12 6h12"
        stroke={palette.metal}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </Canvas>
  );
}

export function StageModePicture(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Canvas
      labels={[
        { text: t("pro.pictures.current.title"), x: 170, y: 50, fontSize: 21, color: "label" },
        {
          text: t("pro.pictures.current.tuning"),
          x: 170,
          y: 85,
          fontSize: 13,
          color: "background",
        },
      ]}
    >
      {createRange(0, 10).map((index) => (
        <Rect
          key={index}
          x={17 + index * 31}
          y={15}
          width={27}
          height={4}
          rx={2}
          fill={index < 4 ? palette.label : palette.wood}
        />
      ))}
      <Rect x={132} y={72} width={76} height={26} rx={13} fill={palette.label} />
      <Circle cx={37} cy={66} r={20} fill={palette.wood} />
      <Circle cx={303} cy={66} r={20} fill={palette.inTune} />
      <G fill="none" strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M40 58l-8 8l8 8" stroke={palette.label} />
        <Path d="M300 58l8 8l-8 8" stroke={palette.background} />
      </G>
    </Canvas>
  );
}
