import { DARK_PALETTE, LIGHT_PALETTE, RETRO_PALETTE } from "../palettes";

const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE, retro: RETRO_PALETTE };
const TEXT_COLORS = ["label", "secondaryLabel", "inTune", "outOfTune", "warning", "danger"];
const SURFACE_COLORS = ["background", "card", "sheet", "fill", "glass"];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))("the %s palette", (_name, palette) => {
  it.each(TEXT_COLORS)("gives %s a contrast of 4.5 on every surface", (textColor) => {
    const contrasts = SURFACE_COLORS.map((surface) =>
      calculateContrast(palette[textColor], palette[surface]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
