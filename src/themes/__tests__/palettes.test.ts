import {
  DARK_PALETTE,
  INTONATION_COLORS,
  LIGHT_PALETTE,
  METER_COLORS,
  RETRO_PALETTE,
  TINT_OPACITY,
  TUBE_COLORS,
} from "..";

const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE, retro: RETRO_PALETTE };
const TEXT_COLORS = ["label", "secondaryLabel", "inTune", "outOfTune", "warning", "danger"];
const SURFACE_COLORS = ["background", "card", "sheet", "fill", "glass"];

/** Text on selected controls, badges, piano keys and chart cells. */
const OTHER_PAIRS = [
  ...TEXT_COLORS.map((surface) => ["background", surface]),
  ["background", "metalHighlight"],
  ["label", "highlight"],
  ["label", "track"],
];

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function blendColors(color, surface, opacity) {
  const surfaceChannels = parseChannels(surface);
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(opacity * channel + (1 - opacity) * surfaceChannels[index]),
  );
  return `#${Buffer.from(channels).toString("hex")}`;
}

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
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

  it.each(OTHER_PAIRS)("gives %s a contrast of 4.5 on %s", (textColor, surface) => {
    expect(calculateContrast(palette[textColor], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    ["inTune", "background"],
    ["inTune", "card"],
    ["outOfTune", "background"],
    ["outOfTune", "card"],
  ])("gives %s a contrast of 4.5 on its own tint over %s", (textColor, surface) => {
    const tint = blendColors(palette[textColor], palette[surface], TINT_OPACITY);

    expect(calculateContrast(palette[textColor], tint)).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(Object.entries(INTONATION_COLORS))(
  "gives a map cell that is %s a contrast of 4.5",
  (_verdict, { label, fill }) => {
    expect(calculateContrast(label, fill)).toBeGreaterThanOrEqual(4.5);
  },
);

it.each([
  ["meter", METER_COLORS.ink, METER_COLORS.faceEdge],
  ["tube", TUBE_COLORS.wire, TUBE_COLORS.glass],
])("gives the retro %s a contrast of 4.5", (_name, textColor, surface) => {
  expect(calculateContrast(textColor, surface)).toBeGreaterThanOrEqual(4.5);
});
