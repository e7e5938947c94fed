import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { DARK_PALETTE, type Palette } from "./palettes";

export const PaletteContext = createContext<Palette>(DARK_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns the current palette if it is dark, as the retro one is, and otherwise `DARK_PALETTE`. */
export function useDarkPalette(): Palette {
  const palette = usePalette();
  return palette.colorScheme === "dark" ? palette : DARK_PALETTE;
}

/** Returns a hook for a style sheet that is built once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(createStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
