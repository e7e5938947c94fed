import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { Canvas } from "@/components/drawing/Canvas";
import { usePalette } from "@/themes";

/** Paths are centred on x = 0. `details` are the sound holes and the bridge. */
const SILHOUETTES = [
  {
    name: "banjo",
    body: "M0 62a21 21 0 0 1 0 42a21 21 0 0 1 0-42Z",
    neck: "M-2.5 64V27l-2.5-3l1-12h8l1 12l-2.5 3v37Z",
    details: "M0 67a16 16 0 0 1 0 32a16 16 0 0 1 0-32ZM-5 89h10",
  },
  {
    name: "cello",
    body: "M0 44c10 0 16 4 16 12c0 5-3 7-2 10c-6 1-6 11 1 12c0 4 5 6 5 14c0 9-9 12-20 12s-20-3-20-12c0-8 5-10 5-14c7-1 7-11 1-12c1-3-2-5-2-10c0-8 6-12 16-12Z",
    neck: "M-2.5 46l.7-19h-5v-3h5v-3a4.5 4.5 0 1 1 3.6 0h5v3h-5l.7 22Z",
    details: "M-5 72c-5 0 1 14-5 15M5 72c5 0-1 14 5 15M-2 81h4M0 88v10M0 48v18",
  },
  {
    name: "tanbur",
    body: "M0 66c5 8 16 12 16 23a16 15 0 0 1-32 0c0-11 11-15 16-23Z",
    neck: "M-2 72V26h-5v-3h5v-5h-5v-3h5v-5h4v9h5v3h-5v50Z",
    details: "M-5 93h10",
  },
  {
    name: "lute",
    body: "M0 44c8 8 22 22 22 39a22 21 0 0 1-44 0c0-17 14-31 22-39Z",
    neck: "M-3.5 50V30l10-14l5 4l-8 11v19Z",
    details: "M0 64a6 6 0 0 1 0 12a6 6 0 0 1 0-12ZM-8 92h16M-11 82h1M10 82h1",
  },
  {
    name: "balalaika",
    body: "M0 58L25 100Q0 108-25 100Z",
    neck: "M-2.3 64V30l-2.7-3V17l10-4v14l-2.7 3v34Z",
    details: "M0 77a3 3 0 0 1 0 6a3 3 0 0 1 0-6ZM-6 93h12",
  },
  {
    name: "cuatro",
    body: "M0 54c9 0 13 4 13 11c0 5-3 7-3 11s7 7 7 16s-8 12-17 12s-17-3-17-12s7-12 7-16s-3-6-3-11c0-7 4-11 13-11Z",
    neck: "M-2.5 56V34l-2-2V20h9v12l-2 2v22Z",
    details: "M0 68a4 4 0 0 1 0 8a4 4 0 0 1 0-8ZM-6 91h12",
  },
];

export function InstrumentsPicture(): ReactElement {
  const palette = usePalette();

  return (
    <Canvas>
      {SILHOUETTES.map(({ name, body, neck, details }, index) => (
        <G
          key={name}
          transform={`translate(${39 + index * 53} 0)`}
          fill={index % 2 === 0 ? palette.metal : palette.inTune}
        >
          <Path d={neck} />
          <Path d={body} />
          <Path
            d={details}
            fill="none"
            stroke={palette.background}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </G>
      ))}
    </Canvas>
  );
}
