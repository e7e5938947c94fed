import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { useSetting } from "@/hooks/useAppStore";
import {
  DIAGRAM_FRET_COUNT,
  getBaseFret,
  listFingerPositions,
  type Voicing,
} from "@/lib/chords/voicing";
import { createRange } from "@/lib/math";
import type { ColorName, TextVariant } from "@/themes";

import { DiagramShapes } from "./DiagramShapes";
import { createGeometry, type DiagramGeometry, type DiagramVariant } from "./geometry";

/** The labels keep their size, so the drawing may outgrow them by only this factor. */
const MAX_SCALE: Record<DiagramVariant, number> = { compact: 1.8, detailed: 1.25 };

/** A box that holds the longest label, centred on the label's position. */
const LABEL_SIZE = { width: 48, height: 20 };

interface VoicingDiagramProps {
  voicing: Voicing;
  /** A detailed diagram numbers its fingers and all its frets. */
  variant: DiagramVariant;
  /** By string. A detailed diagram shows them at the end of the strings. */
  noteNames?: string[];
}

interface DiagramLabel {
  text: string | number;
  x: number;
  y: number;
  /** Puts the text below `y` instead of centring it there. */
  isBelow?: boolean;
  variant: TextVariant;
  color: ColorName;
}

export function VoicingDiagram({
  voicing,
  variant,
  noteNames = [],
}: VoicingDiagramProps): ReactElement {
  const geometry = createGeometry(variant, voicing.frets.length, useSetting("isLeftHanded"));
  const { width, height } = geometry;
  const labels =
    variant === "compact"
      ? listCompactLabels(voicing, geometry)
      : listDetailedLabels(voicing, geometry, noteNames);

  return (
    <View style={[styles.diagram, { maxWidth: MAX_SCALE[variant] * width }]}>
      <View style={{ aspectRatio: width / height }}>
        <DiagramShapes voicing={voicing} geometry={geometry} />
        {labels.map(({ text, x, y, isBelow, ...textProps }) => (
          <View
            key={`${x},${y}`}
            style={[
              styles.label,
              isBelow && styles.labelBelow,
              { left: `${(100 * x) / width}%`, top: `${(100 * y) / height}%` },
            ]}
          >
            <Text maxFontSizeMultiplier={1} {...textProps}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function listCompactLabels(
  voicing: Voicing,
  { getFretX, getStringY, dotRadius }: DiagramGeometry,
): DiagramLabel[] {
  const baseFret = getBaseFret(voicing);
  if (baseFret === 1) return [];
  return [
    {
      text: baseFret,
      x: getFretX(0.5),
      y: getStringY(0) + dotRadius,
      isBelow: true,
      variant: "sectionLabel",
      color: "secondaryLabel",
    },
  ];
}

function listDetailedLabels(
  voicing: Voicing,
  { getFretX, getStringY, fretLabelY, noteLabelX }: DiagramGeometry,
  noteNames: string[],
): DiagramLabel[] {
  const baseFret = getBaseFret(voicing);
  const fretLabels = createRange(0, DIAGRAM_FRET_COUNT).map((fretOffset): DiagramLabel => ({
    text: baseFret + fretOffset,
    x: getFretX(fretOffset + 0.5),
    y: fretLabelY,
    variant: "captionStrong",
    color: "secondaryLabel",
  }));
  const fingerLabels = listFingerPositions(voicing).map((position): DiagramLabel => ({
    text: position.finger,
    x: getFretX(position.fret - baseFret + 0.5),
    y: getStringY((position.firstStringIndex + position.lastStringIndex) / 2),
    variant: "bodyStrong",
    color: "background",
  }));
  const noteLabels = noteNames.map((text, stringIndex): DiagramLabel => ({
    text,
    x: noteLabelX,
    y: getStringY(stringIndex),
    variant: "calloutStrong",
    color: "label",
  }));
  return [...fretLabels, ...fingerLabels, ...noteLabels];
}

const styles = StyleSheet.create({
  diagram: { width: "100%", alignSelf: "center", pointerEvents: "none" },
  label: {
    ...LABEL_SIZE,
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    marginLeft: -LABEL_SIZE.width / 2,
    marginTop: -LABEL_SIZE.height / 2,
  },
  labelBelow: { marginTop: 0, justifyContent: "flex-start" },
});
