import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, G, Path } from "react-native-svg";

import { HandedCanvas } from "@/components/drawing/HandedCanvas";
import { GUITAR_HEIGHT, GuitarShapes } from "@/components/glossary/drawings/GuitarParts";
import { Button, Card, HStack, Text } from "@/components/ui";
import type { TermId } from "@/data/glossary/terms";
import { useSetting } from "@/hooks/useAppStore";
import type { Point } from "@/lib/geometry";
import { usePalette } from "@/themes";

/** A point on the part, in the third of the canvas that its button spans. */
interface Marker extends Point {
  termId: TermId;
}

const UPPER_MARKERS: Marker[] = [
  { termId: "peg", x: 39, y: 42 },
  { termId: "fret", x: 174, y: 59 },
  { termId: "pickup", x: 271, y: 54 },
];
const LOWER_MARKERS: Marker[] = [
  { termId: "nut", x: 55.5, y: 75 },
  { termId: "neck", x: 147, y: 78 },
  { termId: "bridge", x: 288, y: 83 },
];

/** A guitar with a line from each main part to a button that opens its term. */
export function GuitarMap({ onOpenTerm }: { onOpenTerm: (termId: TermId) => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLeftHanded = useSetting("isLeftHanded");

  function renderButtons(markers: Marker[]): ReactElement {
    return (
      <HStack gap="xs" style={isLeftHanded && styles.mirrored}>
        {markers.map(({ termId }) => (
          <View key={termId} style={styles.button}>
            <Button
              variant="secondary"
              isCompact
              label={t(`glossary.terms.${termId}.name`)}
              onPress={() => onOpenTerm(termId)}
            />
          </View>
        ))}
      </HStack>
    );
  }

  function renderMarker({ termId, x, y }: Marker, buttonY: number): ReactElement {
    return (
      <G key={termId}>
        <Path d={`M${x} ${y}V${buttonY}`} stroke={palette.inTune} strokeWidth={1.25} />
        <Circle cx={x} cy={y} r={4} fill={palette.inTune} />
      </G>
    );
  }

  return (
    <Card>
      <Text role="heading" variant="title">
        {t("glossary.guitarMap")}
      </Text>
      <View>
        {renderButtons(UPPER_MARKERS)}
        <HandedCanvas height={GUITAR_HEIGHT} labels={[]}>
          <GuitarShapes />
          {UPPER_MARKERS.map((marker) => renderMarker(marker, 0))}
          {LOWER_MARKERS.map((marker) => renderMarker(marker, GUITAR_HEIGHT))}
        </HandedCanvas>
        {renderButtons(LOWER_MARKERS)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: "row-reverse" },
  button: { flexGrow: 1, flexShrink: 1 },
});
