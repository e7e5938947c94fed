import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { useCellColors } from "@/components/workshop/useCellColors";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import { type CellPosition, getVerdict } from "@/lib/setup/intonation/map";
import { createStylesHook } from "@/themes";

export const ROW_HEIGHT = 34;

interface MapCellProps extends CellPosition {
  stringName: string;
  /** Cents, or null for a dead note. Not the reading itself, which is a new object on each change. */
  value: number | null | "empty" | "skipped";
  /** The note's name while the cell is highlighted. */
  highlightedNote: string | null;
  fontSize: number;
  onPress: (position: CellPosition) => void;
}

export const MapCell = memo(function MapCellView({
  stringIndex,
  stringName,
  fret,
  value,
  highlightedNote,
  fontSize,
  onPress,
}: MapCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatSigned } = useNumberFormat();
  const { formatCents } = usePitchFormat();
  const styles = useStyles();
  const isHighlighted = highlightedNote !== null;
  const colors = useCellColors()[typeof value === "string" ? "empty" : getVerdict(value)];

  function getTexts(): { symbol: string; state: string } {
    if (value === null) return { symbol: "×", state: t("intonation.verdicts.dead") };
    if (typeof value === "string") {
      const symbol = highlightedNote ?? (value === "skipped" ? "–" : "");
      return { symbol, state: t(`intonation.cell.${value}`) };
    }
    return { symbol: formatSigned(value), state: formatCents(value) };
  }

  const { symbol, state } = getTexts();
  return (
    <Touchable
      accessibilityLabel={`${t("intonation.cell.title", { string: stringName, fret })}, ${state}`}
      aria-selected={isHighlighted}
      onPress={() => onPress({ stringIndex, fret })}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: colors.fill, borderColor: colors.outline },
          isHighlighted && styles.highlighted,
        ]}
      >
        <Text
          variant="captionStrong"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit={isHighlighted}
          maxFontSizeMultiplier={1}
          style={{ color: colors.label, fontSize }}
        >
          {symbol}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((palette) => ({
  target: { flex: 1, height: ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
  cell: {
    width: "92%",
    height: ROW_HEIGHT - 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderCurve: "continuous",
    borderWidth: 1,
  },
  highlighted: {
    width: "100%",
    height: ROW_HEIGHT,
    borderRadius: 10,
    borderWidth: 2.5,
    borderColor: palette.label,
  },
}));
