import { screen } from "@testing-library/react-native";

import { glossary } from "@/locales/en";
import { pressLabel } from "@test/pressLabel";
import { pressControl, renderApp } from "@test/renderApp";
import { typeQuery } from "@test/typeText";

async function openGlossary() {
  await renderApp();
  await pressControl("Practice", "tab");
  await pressLabel(/^Glossary/);
}

it("opens a part's term from the guitar", async () => {
  await openGlossary();
  await pressControl("Nut");
  expect(screen.getByText(glossary.terms.nut.detail)).toBeOnTheScreen();
});

it("goes back from a topic to the overview", async () => {
  await openGlossary();
  await pressControl("Rhythm, 13 terms");
  await pressControl("Back");
  expect(screen.getByText(glossary.guitarMap)).toBeOnTheScreen();
});

it("lists only the terms of the chosen topic", async () => {
  await openGlossary();
  await pressControl("Rhythm, 13 terms");
  expect(screen.getByText(glossary.terms.tempo.summary)).toBeOnTheScreen();
  expect(screen.queryByText(glossary.terms.pitch.summary)).toBeNull();
});

it("searches outside the chosen topic", async () => {
  await openGlossary();
  await pressControl("Rhythm, 13 terms");
  await typeQuery("truss");
  await pressLabel(/^Truss rod,/);
  expect(screen.getByText(glossary.terms.trussRod.detail)).toBeOnTheScreen();
});

it("says when no term matches", async () => {
  await openGlossary();
  await typeQuery("xyz");
  expect(screen.getByText("No term by that name")).toBeOnTheScreen();
});

it("opens a related term", async () => {
  await openGlossary();
  await typeQuery("cent");
  await pressLabel(/^Cent,/);
  await pressLabel("Semitone");

  expect(screen.getByText(glossary.terms.semitone.detail)).toBeOnTheScreen();
});

it("returns from a related term", async () => {
  await openGlossary();
  await typeQuery("cent");
  await pressLabel(/^Cent,/);
  await pressLabel("Semitone");
  await pressLabel("Back to Cent");

  expect(screen.getByText(glossary.terms.cent.detail)).toBeOnTheScreen();
});
