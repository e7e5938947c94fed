import type { Verdict } from "@/lib/setup/intonation/map";
import { applyOpacity, INTONATION_COLORS, usePalette } from "@/themes";

/** Most cells are green, so green is a tint from which the faults stand out. */
const GREEN_OPACITY = { light: 0.22, dark: 0.55 };

interface CellColors {
  fill: string;
  outline: string;
  label: string;
}

export function useCellColors(): Record<Verdict | "empty", CellColors> {
  const { colorScheme, card, fill, label } = usePalette();
  const green = INTONATION_COLORS.ok.fill;
  const emptyFill = colorScheme === "dark" ? card : fill;

  return {
    ...INTONATION_COLORS,
    ok: {
      fill: applyOpacity(green, GREEN_OPACITY[colorScheme]),
      outline: applyOpacity(green, 0),
      label,
    },
    empty: { fill: emptyFill, outline: emptyFill, label },
  };
}
