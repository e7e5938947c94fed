const LIGHT_COLORS = {
  background: "#ffffff",
  card: "#ffffff",
  sheet: "#fafaf9",
  fill: "#f4f4f5",
  /** Stands in for glass where the system has none. */
  glass: "#f8f8f8",
  /** The selected tab's capsule. */
  highlight: "#e4e4e5",
  label: "#1c1917",
  secondaryLabel: "#6f6863",
  separator: "#e7e5e4",
  /** Minor ticks, tracks and other strokes that carry no text. */
  track: "#d6d3d1",
  thumb: "#ffffff",
  inTune: "#09786e",
  outOfTune: "#c71f77",
  warning: "#9a5b00",
  danger: "#c62828",
  backdrop: "#00000066",
  shadow: "#1c19170f",
  /** Wood and hardware in drawings of instruments. */
  wood: "#ececed",
  woodShade: "#dcdcde",
  metal: "#8b8580",
  metalHighlight: "#57534e",
};

export type ColorName = keyof typeof LIGHT_COLORS;

/** Colours that `applyOpacity` takes are `#rrggbb`; translucent ones are `#rrggbbaa`. */
export interface Palette extends Record<ColorName, string> {
  colorScheme: "light" | "dark";
}

export const LIGHT_PALETTE: Palette = { colorScheme: "light", ...LIGHT_COLORS };

export const DARK_PALETTE: Palette = {
  colorScheme: "dark",
  background: "#000000",
  card: "#1a1a1a",
  sheet: "#111112",
  fill: "#2a2a2c",
  glass: "#242426",
  highlight: "#3a3a3c",
  label: "#f9fafb",
  secondaryLabel: "#9ca3af",
  separator: "#ffffff17",
  track: "#454b57",
  thumb: "#ffffff",
  inTune: "#40e0d0",
  outOfTune: "#ff69b6",
  warning: "#ffd60a",
  danger: "#ff7b72",
  backdrop: "#000000a6",
  shadow: "#00000000",
  wood: "#303033",
  woodShade: "#19191b",
  metal: "#8b919e",
  metalHighlight: "#d4d4d8",
};

export const RETRO_PALETTE: Palette = {
  colorScheme: "dark",
  background: "#140d08",
  card: "#24170e",
  sheet: "#1b110a",
  fill: "#342214",
  glass: "#2c1d11",
  highlight: "#46321f",
  label: "#f6e3c2",
  secondaryLabel: "#b59972",
  separator: "#4a331d",
  track: "#5f4528",
  thumb: "#f6e3c2",
  inTune: "#ffab4a",
  outOfTune: "#ff6a3d",
  warning: "#ffd978",
  danger: "#ff7a66",
  backdrop: "#000000a6",
  shadow: "#00000000",
  wood: "#402a18",
  woodShade: "#24170e",
  metal: "#a8895c",
  metalHighlight: "#e6cfa3",
};

/** Returns the `#rrggbb` `color` with an alpha channel of `opacity`, from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}
