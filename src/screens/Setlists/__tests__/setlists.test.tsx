import { fireEvent, screen } from "@testing-library/react-native";

import { openSetlists } from "@test/openSetlists";
import { pressControl } from "@test/renderApp";

async function runMenuAction(label) {
  fireEvent(screen.getByRole("button", { name: /^Open mic/ }), "longPress");
  await pressControl(label);
}

it("rejects a name of spaces", async () => {
  await openSetlists({ songs: [], setlists: [] });
  await pressControl("Create a setlist");

  fireEvent.changeText(screen.getByLabelText("Name"), "  ");
  await pressControl("Save");

  expect(screen.getByText("Give the setlist a name.")).toBeOnTheScreen();
});

it("renames a setlist, without stray spaces", async () => {
  const { store } = await openSetlists();

  await runMenuAction("Rename");
  fireEvent.changeText(screen.getByLabelText("Name"), " Folk   club ");
  await pressControl("Save");

  expect(store.getState().setlists["open-mic"].name).toBe("Folk club");
});

it("duplicates a setlist with its songs", async () => {
  await openSetlists();

  await runMenuAction("Duplicate");
  await pressControl("Save");

  expect(screen.getByLabelText("Open mic copy, 4 songs · Guitar")).toBeOnTheScreen();
});

it("deletes a setlist until Undo is pressed", async () => {
  await openSetlists();
  await runMenuAction("Delete");
  expect(screen.queryByText("Open mic")).toBeNull();

  await pressControl("Undo");

  expect(screen.getByLabelText("Open mic, 4 songs · Guitar")).toBeOnTheScreen();
});
