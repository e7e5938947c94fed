import { createRange } from "@/lib/math";
import type { Setlist, Song } from "@/store/setlists/schema";

interface SetlistLibrary {
  songs: Song[];
  setlists: Setlist[];
}

const SONG_ROWS: [title: string, instrumentId: string, tuningName: string, capo: number][] = [
  ["The Water Is Wide", "guitar", "standard", 0],
  ["Scarborough Fair", "guitar", "standard", 7],
  ["House of the Rising Sun", "guitar", "standard", 0],
  ["Wayfaring Stranger", "guitar", "drop-d", 2],
  ["Shady Grove", "guitar", "standard", 3],
  ["Wildwood Flower", "guitar", "standard", 3],
  ["She Moved Through the Fair", "guitar", "dadgad", 0],
  ["Black Is the Colour", "guitar", "dadgad", 0],
  ["Kâtibim", "baglama", "bozuk", 0],
  ["John Henry", "guitar", "open-g", 0],
  [
    "Medley: The Parting Glass, Wild Mountain Thyme and Will the Circle Be Unbroken",
    "guitar",
    "standard",
    2,
  ],
];

const SAMPLE_SONGS = SONG_ROWS.map(([title, instrumentId, tuningName, capo], index) => ({
  id: `sample-song-${index}`,
  title,
  instrumentId,
  tuningId: `${instrumentId}-${tuningName}`,
  capo,
}));

function createSampleSetlist(id: string, name: string, songs: Song[], day: number): Setlist {
  return {
    id,
    name,
    songIds: songs.map((song) => song.id),
    currentIndex: 0,
    createdAtMs: Date.UTC(2026, 0, day),
    playedAtMs: null,
    isInStageMode: false,
  };
}

export const SAMPLE_LIBRARY: SetlistLibrary = {
  songs: SAMPLE_SONGS,
  setlists: [
    createSampleSetlist("friday", "Friday set", [...SAMPLE_SONGS, SAMPLE_SONGS[3]], 3),
    createSampleSetlist("wedding", "Garden wedding", SAMPLE_SONGS.slice(0, 2), 2),
    createSampleSetlist("open-mic", "Open mic", SAMPLE_SONGS.slice(4, 8), 1),
  ],
};

const TITLE_PLACES =
  "Galway Memphis Harbour Izmir Tennessee Donegal Riverside Carolina Lisbon Orkney".split(" ");
const TITLE_SUBJECTS = "Moon Train Rose Morning Ferry Rain Wedding Lantern Highway Whiskey".split(
  " ",
);
const TITLE_FORMS = "Blues Waltz Reel Lullaby Rag Ballad Jig Serenade Shuffle Hymn".split(" ");

/** Unique for an `index` below 1,000. Consecutive titles share no word. */
function createSongTitle(index: number): string {
  const place = TITLE_PLACES[index % 10];
  const subject = TITLE_SUBJECTS[(index + Math.floor(index / 10)) % 10];
  const form = TITLE_FORMS[(index + Math.floor(index / 100)) % 10];
  return `${place} ${subject} ${form}`;
}

/** Returns `songCount` songs in five setlists of equal length. */
export function createLargeLibrary(songCount = 1000): SetlistLibrary {
  const setlistLength = songCount / 5;
  const songs = createRange(0, songCount).map((index) => ({
    ...SAMPLE_SONGS[index % SAMPLE_SONGS.length],
    id: `large-song-${index}`,
    title: createSongTitle(index),
  }));
  const setlists = createRange(1, 6).map((number) =>
    createSampleSetlist(
      `marathon-${number}`,
      `Marathon ${number}`,
      songs.slice((number - 1) * setlistLength, number * setlistLength),
      10 - number,
    ),
  );
  return { songs, setlists };
}
