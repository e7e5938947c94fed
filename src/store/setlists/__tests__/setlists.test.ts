import fc from "fast-check";

import { createAppServices } from "@/services/services";
import { createAppStore } from "@/store/createAppStore";
import { createFakeServices } from "@dev/fakeServices";
import { SAMPLE_LIBRARY } from "@dev/sampleData/setlists";

import { deleteSetlist, removeSong, setCurrentIndex, stepCurrentSong } from "../operations";
import { selectEntries } from "../selectors";
import { insertSongId, moveSong, saveSetlist } from "../slice";
import { deleteSongs, saveSongs } from "../songsSlice";

const PROPERTY_OPTIONS = { seed: 9, numRuns: 60 };
const INDEX = fc.integer({ min: 0, max: 11 });

function createSampleStore() {
  const store = createAppStore(createAppServices(createFakeServices()));
  store.dispatch(saveSongs(SAMPLE_LIBRARY.songs));
  SAMPLE_LIBRARY.setlists.forEach((setlist) => store.dispatch(saveSetlist(setlist)));
  return { ...store, getSetlist: () => store.getState().setlists.friday };
}

it("stores exactly the songs that setlists use, after any removals", () => {
  const removals = fc.array(fc.nat(), { maxLength: 12 });
  const deletions = fc.subarray(["friday", "wedding", "open-mic"]);
  fc.assert(
    fc.property(removals, deletions, (indexes, setlistIds) => {
      const { dispatch, getState, getSetlist } = createSampleStore();

      for (const index of indexes)
        dispatch(removeSong("friday", index % getSetlist().songIds.length));
      for (const setlistId of setlistIds) dispatch(deleteSetlist(setlistId));

      const usedIds = Object.values(getState().setlists).flatMap(({ songIds }) => songIds);
      expect(new Set(Object.keys(getState().songs))).toEqual(new Set(usedIds));
    }),
    PROPERTY_OPTIONS,
  );
});

it("restores the whole state when a removal is undone", () => {
  fc.assert(
    fc.property(INDEX, INDEX, (currentIndex, removedIndex) => {
      const { dispatch, getState } = createSampleStore();
      dispatch(setCurrentIndex("friday", currentIndex));
      const expectedState = getState();

      const undoRemoval = dispatch(removeSong("friday", removedIndex));
      undoRemoval();

      expect(getState()).toEqual(expectedState);
    }),
    PROPERTY_OPTIONS,
  );
});

it("restores a deleted setlist's own songs", () => {
  const { dispatch, getState } = createSampleStore();
  const expectedState = getState();

  const undoDeletion = dispatch(deleteSetlist("friday"));
  undoDeletion();

  expect(getState()).toEqual(expectedState);
});

it("keeps an edit made between a removal and its undo", () => {
  const { dispatch, getSetlist } = createSampleStore();
  const { songIds } = getSetlist();

  const undoRemoval = dispatch(removeSong("friday", 2));
  dispatch(insertSongId({ setlistId: "friday", songId: songIds[0] }));
  undoRemoval();

  expect(getSetlist().songIds).toEqual([...songIds, songIds[0]]);
});

it("keeps the resume position on its song through any move", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 11 }), INDEX, INDEX, (index, fromIndex, toIndex) => {
      const { dispatch, getSetlist } = createSampleStore();
      dispatch(setCurrentIndex("friday", index));
      const expectedId = getSetlist().songIds[index];

      dispatch(moveSong({ setlistId: "friday", fromIndex, toIndex }));

      expect(getSetlist().songIds[getSetlist().currentIndex]).toBe(expectedId);
    }),
    PROPERTY_OPTIONS,
  );
});

it("steps over a song whose record is unreadable", () => {
  const { dispatch, getSetlist } = createSampleStore();
  dispatch(deleteSongs([SAMPLE_LIBRARY.songs[1]]));

  dispatch(stepCurrentSong("friday", "next"));

  expect(getSetlist().currentIndex).toBe(2);
});

it("gives the chromatic tuner to a song whose tuning is unreadable", () => {
  const { dispatch, getState, getSetlist } = createSampleStore();

  dispatch(saveSongs([{ ...SAMPLE_LIBRARY.songs[0], tuningId: "unreadable" }]));

  expect(selectEntries(getState(), getSetlist())[0].tuning.instrumentId).toBe("chromatic");
});
