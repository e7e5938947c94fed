import { renderHook } from "@testing-library/react-native";

import { createProviders } from "@test/createProviders";

import { useUnits } from "../useUnits";

async function renderUnits(settings) {
  return renderHook(useUnits, { wrapper: await createProviders(settings) }).result.current;
}

it("formats a length in the player's units and language", async () => {
  const { formatLength } = await renderUnits({ units: "imperial", language: "tr" });

  expect(formatLength(0.254)).toBe("0,010\u00a0inç");
});

it("formats a tension in pounds", async () => {
  const { formatTension } = await renderUnits({ units: "imperial" });

  expect(formatTension(7.35)).toBe("16.2\u00a0lb");
});

it("names the value and the limit in a range error", async () => {
  const { parseLengthInput } = await renderUnits({ units: "metric" });

  expect(parseLengthInput("25,5", { minimumMm: 300, maximumMm: 1000 }, "scale")).toEqual({
    error: "25.5\u00a0mm is too small. Enter at least 300\u00a0mm.",
  });
});
