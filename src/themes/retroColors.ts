/** The materials of the retro display: neon tubes and backlit meters. */
export const TUBE_COLORS = {
  recess: "#0b0603",
  glass: "#130b05",
  glassEdge: "#5a4126",
  reflection: "#ffffff",
  unlitWire: "#3a2715",
  glow: "#ff6a00",
  wire: "#ff9433",
  core: "#ffe6bd",
} as const;

export const METER_COLORS = {
  faceCenter: "#ffeab0",
  faceMiddle: "#f1c877",
  faceEdge: "#b07a32",
  ink: "#2a1808",
  warningZone: "#a8231a",
  targetZone: "#2b6b3a",
  lampOn: "#5dff7f",
  lampOff: "#27402a",
} as const;
