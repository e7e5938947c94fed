import { renderHook } from "@testing-library/react-native";

import { CATALOG_TUNINGS } from "@/data/instruments";
import { createProviders } from "@test/createProviders";

import { useSongFormat } from "../useSongFormat";

/** Parses `guitar-drop-d+2`: a tuning id and an optional capo. */
function parseEntry(text) {
  const [tuningId, capo = 0] = text.split("+");
  return { tuning: CATALOG_TUNINGS.find(({ id }) => id === tuningId), capo: Number(capo) };
}

it.each([
  ["guitar-standard+2 guitar-standard+2", ""],
  ["guitar-standard+2", "Capo on fret 2"],
  ["guitar-standard guitar-drop-d+2", "Low E down to D · capo on fret 2"],
  ["guitar-standard+3 guitar-standard", "Capo off"],
  ["guitar-standard guitar-dadgad", "Low E down to D · B down to A · high E down to D"],
  ["guitar-drop-d guitar-drop-c", "All strings down 2 semitones"],
  ["guitar-standard guitar-open-d", "Retune to D A D F♯ A D"],
  ["guitar-standard+2 ukulele-standard", "Switch to Ukulele"],
  [
    "guitar-drop-d+2 violin-standard guitar-standard",
    "Switch to Guitar · low D up to E · capo off",
  ],
])("formats the last changeover of %s", async (setText, expectedText) => {
  const entries = setText.split(" ").map(parseEntry);
  const { result } = renderHook(useSongFormat, { wrapper: await createProviders() });

  const text = result.current.formatChangeover(entries.slice(0, -1), entries.at(-1));

  expect(text.replaceAll("\u00a0", " ")).toBe(expectedText);
});
