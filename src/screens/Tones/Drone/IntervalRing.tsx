import type { ReactElement } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { FittedDrawing } from "@/components/drawing/FittedDrawing";
import { NoteLabel } from "@/components/tuner/NoteLabel";
import { Text } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { getPolarPoint, type Point } from "@/lib/geometry";
import { createRange } from "@/lib/math";
import { SEMITONES_PER_OCTAVE } from "@/lib/music/cents";
import type { Tone } from "@/lib/tones/voice";
import { CORNERS, usePalette } from "@/themes";

import { useOscillation } from "../useOscillation";

const DIAMETER = 240;
const SIZE = { width: DIAMETER, height: DIAMETER };
const VIEW_BOX = `0 0 ${DIAMETER} ${DIAMETER}`;
const CENTER = { x: DIAMETER / 2, y: DIAMETER / 2 };
const RING_RADIUS = 101;
const MARKER_RADIUS = 19;
/** Keeps the names legible on a small ring. */
const MIN_MARKER_SCALE = 0.66;
const HALO_RADII = [82, 68];
const HALO_PERIOD_MS = 3600;
const TICKS_PER_SEMITONE = 5;

function getRingPoint(radius: number, semitoneCount: number): Point {
  return getPolarPoint(CENTER, radius, (360 * semitoneCount) / SEMITONES_PER_OCTAVE);
}

function createTicksPath(startSemitone: number, endSemitone: number): string {
  return createRange(startSemitone * TICKS_PER_SEMITONE, endSemitone * TICKS_PER_SEMITONE)
    .map((index) => {
      const halfLength = index % TICKS_PER_SEMITONE === 0 ? 8 : 3.5;
      const inner = getRingPoint(RING_RADIUS - halfLength, index / TICKS_PER_SEMITONE);
      const outer = getRingPoint(RING_RADIUS + halfLength, index / TICKS_PER_SEMITONE);
      return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
    })
    .join("");
}

interface IntervalRingProps {
  tones: Tone[];
  isPlaying: boolean;
}

/** An octave as a circle, clockwise from the root at the top, with a marker per tone. */
export function IntervalRing({ tones, isPlaying }: IntervalRingProps): ReactElement {
  const palette = usePalette();
  const { formatNote, formatPitchClass } = useNoteNames();
  const haloScale = useOscillation(isPlaying, HALO_PERIOD_MS, [1, 0.88]);
  const colorName = isPlaying ? "inTune" : "label";
  const color = palette[colorName];
  const rootMidi = tones[0].midi;
  const spanSemitones = tones[tones.length - 1].midi - rootMidi;

  function renderMarker(tone: Tone, scale: number): ReactElement {
    const { x, y } = getRingPoint(RING_RADIUS, tone.midi - rootMidi);
    const name = formatPitchClass(tone);
    const markerScale = Math.max(scale, MIN_MARKER_SCALE);
    const radius = MARKER_RADIUS * markerScale;
    const frame = { left: x * scale - radius, top: y * scale - radius, width: 2 * radius };
    return (
      <View
        key={tone.midi}
        style={[styles.centered, styles.marker, frame, { backgroundColor: color }]}
      >
        <Text
          variant="bodyStrong"
          color="background"
          maxFontSizeMultiplier={1}
          style={{ fontSize: (name.length > 2 ? 13 : 17) * markerScale }}
        >
          {name}
        </Text>
      </View>
    );
  }

  return (
    <FittedDrawing size={SIZE}>
      {(scale) => (
        <View
          accessible
          accessibilityLabel={tones.map(formatNote).join(", ")}
          style={[StyleSheet.absoluteFill, styles.centered]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ scale: haloScale }] }]}>
            <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
              {HALO_RADII.map((radius) => (
                <Circle
                  key={radius}
                  cx={CENTER.x}
                  cy={CENTER.y}
                  r={radius}
                  fill={color}
                  fillOpacity={0.06}
                />
              ))}
            </Svg>
          </Animated.View>
          <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
            <Path
              d={createTicksPath(spanSemitones, SEMITONES_PER_OCTAVE)}
              stroke={palette.track}
              strokeWidth={2}
              strokeLinecap="round"
            />
            <Path
              d={createTicksPath(0, spanSemitones)}
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
          <NoteLabel
            note={tones[0]}
            fontSize={76 * scale}
            color={colorName}
            octaveColor="secondaryLabel"
            octaveScale={0.4}
          />
          {tones.map((tone) => renderMarker(tone, scale))}
        </View>
      )}
    </FittedDrawing>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  marker: { ...CORNERS.full, position: "absolute", aspectRatio: 1 },
});
