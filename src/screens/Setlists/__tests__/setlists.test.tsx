import { fireEvent, screen } from "@testing-library/react-native";

import { SAMPLE_LIBRARY } from "@dev/sampleData/setlists";
import { openSetlists } from "@test/openSetlists";
import { pressControl } from "@test/renderApp";
import { typeText } from "@test/typeText";

async function runMenuAction(label) {
  fireEvent(screen.getByRole("button", { name: /^Open mic/ }), "longPress");
  await pressControl(label);
}

/** Opens the sample library, with its oldest set stopped at its third song. */
function openWithStoppedSet() {
  const [friday, wedding, openMic] = SAMPLE_LIBRARY.setlists;
  const stoppedSet = { ...openMic, currentIndex: 2, playedAtMs: friday.createdAtMs + 1 };
  return openSetlists({ ...SAMPLE_LIBRARY, setlists: [friday, wedding, stoppedSet] });
}

it("names a set's tunings and counts its retunes", async () => {
  await openSetlists();

  expect(screen.getByLabelText(/^Friday set,/)).toHaveAccessibleName(
    /Standard, Drop D, DADGAD, Bağlama, Open G, 6 retunes$/,
  );
});

it("lists the last played set first, and only once", async () => {
  await openWithStoppedSet();

  const names = screen.getAllByText(/Open mic|Friday set|Garden wedding/);

  expect(names.map((name) => name.props.children)).toEqual([
    "Open mic",
    "Friday set",
    "Garden wedding",
  ]);
});

it("lists a stopped set's songs from where it stopped", async () => {
  await openWithStoppedSet();

  const card = screen.getByLabelText(/^Open mic, Stopped at 3 of 4/);

  expect(card).toHaveTextContent(/She Moved Through the Fair/);
  expect(card).not.toHaveTextContent(/Wildwood Flower/);
});

it("resumes a stopped set from its card", async () => {
  await openWithStoppedSet();

  await pressControl("Resume Open mic");

  expect(screen.getByRole("heading", { name: "She Moved Through the Fair" })).toBeOnTheScreen();
});

it("rejects a name of spaces", async () => {
  await openSetlists({ songs: [], setlists: [] });
  await pressControl("Create a setlist");

  typeText("Name", "  ");
  await pressControl("Save");

  expect(screen.getByText("Give the setlist a name.")).toBeOnTheScreen();
});

it("renames a setlist, without stray spaces", async () => {
  const { store } = await openSetlists();

  await runMenuAction("Rename");
  typeText("Name", " Folk   club ");
  await pressControl("Save");

  expect(store.getState().setlists["open-mic"].name).toBe("Folk club");
});

it("duplicates a setlist with its songs", async () => {
  await openSetlists();

  await runMenuAction("Duplicate");
  await pressControl("Save");

  expect(
    screen.getByLabelText("Open mic copy, 4 songs · Guitar, Standard, DADGAD, 1 retune"),
  ).toBeOnTheScreen();
});

it("deletes a setlist", async () => {
  await openSetlists();
  await runMenuAction("Delete");

  expect(screen.queryByText("Open mic")).toBeNull();
});

it("restores a deleted setlist on Undo", async () => {
  await openSetlists();
  await runMenuAction("Delete");

  await pressControl("Undo");

  expect(
    screen.getByLabelText("Open mic, 4 songs · Guitar, Standard, DADGAD, 1 retune"),
  ).toBeOnTheScreen();
});
