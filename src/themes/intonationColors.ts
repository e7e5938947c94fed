/** The intonation map's cells by verdict. They carry a meaning, so every palette shares them. */
export const INTONATION_COLORS = {
  ok: { fill: "#1f703c", outline: "#1f703c", label: "#ffffff" },
  minor: { fill: "#ffb020", outline: "#ffb020", label: "#000000" },
  bad: { fill: "#ff5a4f", outline: "#ff5a4f", label: "#000000" },
  dead: { fill: "#000000", outline: "#9ca3af", label: "#ffffff" },
} as const;
