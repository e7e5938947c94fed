import { screen } from "@testing-library/react-native";

import { glossary } from "@/locales/en";
import { openWorkshop } from "@test/openWorkshop";
import { pressLabel } from "@test/pressLabel";

it.each([
  ["Neck relief", "trussRod"],
  ["Saddles", "harmonic"],
  ["Intonation map", "deadNote"],
  ["Pickup balance", "decibel"],
  ["String tension", "scaleLength"],
  ["Restring", "pegWinder"],
])("explains a term without leaving %s", async (toolName, termId) => {
  const { name, detail } = glossary.terms[termId];
  await openWorkshop();
  await pressLabel(new RegExp(`^${toolName}`));
  await pressLabel(`Explain: ${name}`);
  expect(screen.getByText(detail)).toBeOnTheScreen();
  await pressLabel("Close");
  expect(screen.getByLabelText(`Explain: ${name}`)).toBeOnTheScreen();
});
