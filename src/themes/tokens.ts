import type { TextStyle, ViewStyle } from "react-native";

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const CORNERS = {
  sm: { borderRadius: 10, borderCurve: "continuous" },
  md: { borderRadius: 14, borderCurve: "continuous" },
  lg: { borderRadius: 20, borderCurve: "continuous" },
  xl: { borderRadius: 28, borderCurve: "continuous" },
  full: { borderRadius: 999 },
} as const satisfies Record<string, ViewStyle>;

export const TYPOGRAPHY = {
  display: { fontSize: 44, fontWeight: "700", letterSpacing: -1.2 },
  largeTitle: { fontSize: 34, fontWeight: "700", letterSpacing: -0.8 },
  title: { fontSize: 21, fontWeight: "700", letterSpacing: -0.3 },
  headline: { fontSize: 17, fontWeight: "600" },
  body: { fontSize: 16, fontWeight: "400" },
  bodyStrong: { fontSize: 16, fontWeight: "600" },
  callout: { fontSize: 14, fontWeight: "400" },
  calloutStrong: { fontSize: 14, fontWeight: "600" },
  caption: { fontSize: 12, fontWeight: "400" },
  captionStrong: { fontSize: 12, fontWeight: "600" },
  sectionLabel: { fontSize: 11, fontWeight: "700", letterSpacing: 0.7 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits on the system's text size: text in a control of fixed size grows less than running text. */
export const MAX_FONT_SCALE = { fixedControl: 1.2, control: 1.5, text: 2 } as const;

export const DURATION_MS = { short: 120, long: 260 } as const;

/** The opacity of a text colour that also tints the surface behind the text. */
export const TINT_OPACITY = 0.1;

export const MIN_TARGET_SIZE = 44;

/** On a tablet, content keeps this width and is centred. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: 680,
  alignSelf: "center",
} as const satisfies ViewStyle;
