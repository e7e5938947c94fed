import { fireEvent, screen } from "@testing-library/react-native";

import { selectEntries } from "@/store/setlists/selectors";
import { openSetlists } from "@test/openSetlists";
import { pressControl } from "@test/renderApp";
import { typeText } from "@test/typeText";

/** Opens a set of two songs, and returns a function that lists its stored songs. */
async function openWeddingSet() {
  const { store } = await openSetlists();
  await pressControl(/^Garden wedding/);
  return () =>
    selectEntries(store.getState(), store.getState().setlists.wedding).map(({ song }) => song);
}

function runRowAction(actionName) {
  fireEvent(screen.getByRole("button", { name: /^The Water Is Wide/ }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}

const FIRST_SONG = { title: "The Water Is Wide" };
const SECOND_SONG = { title: "Scarborough Fair" };

it("marks a capo move between two rows", async () => {
  await openWeddingSet();

  expect(screen.getByText("Capo on fret 7")).toBeOnTheScreen();
});

it("reorders by an accessibility action", async () => {
  const listSongs = await openWeddingSet();

  runRowAction("Move down");

  expect(listSongs()).toMatchObject([SECOND_SONG, FIRST_SONG]);
});

it("appends a song again as an encore", async () => {
  const listSongs = await openWeddingSet();

  runRowAction("Play again as an encore");

  expect(listSongs()).toMatchObject([FIRST_SONG, SECOND_SONG, FIRST_SONG]);
});

it("restores a removed song at its index", async () => {
  const listSongs = await openWeddingSet();
  runRowAction("Delete");
  expect(listSongs()).toMatchObject([SECOND_SONG]);

  await pressControl("Undo");

  expect(listSongs()).toMatchObject([FIRST_SONG, SECOND_SONG]);
});

it("adds a song that a search without accents finds in another setlist", async () => {
  const listSongs = await openWeddingSet();
  await pressControl("Add song");
  await pressControl("From another setlist");

  fireEvent.changeText(screen.getByRole("searchbox"), "katibim");
  await pressControl(/^Kâtibim/);

  expect(listSongs()).toMatchObject([FIRST_SONG, SECOND_SONG, { title: "Kâtibim" }]);
});

it.each([
  [80, 3],
  [81, 2],
])("after saving a title of %d characters has %d songs", async (length, expectedCount) => {
  const listSongs = await openWeddingSet();
  await pressControl("Add song");

  typeText("Title", "ş".repeat(length));
  await pressControl("Save");

  expect(listSongs()).toHaveLength(expectedCount);
});

it("resets the tuning and capo when the instrument changes to a violin", async () => {
  const listSongs = await openWeddingSet();
  await pressControl(/^Scarborough Fair/);

  await pressControl("Instrument, Guitar");
  fireEvent.changeText(screen.getByRole("searchbox"), "violin");
  await pressControl(/^Violin,/, "radio");
  await pressControl("Save");

  expect(listSongs()[1]).toMatchObject({
    instrumentId: "violin",
    tuningId: "violin-standard",
    capo: 0,
  });
});
