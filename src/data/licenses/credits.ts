import RECORDINGS_CREDIT from "./recordings.json";

export interface Credit {
  name: string;
  /** An SPDX identifier: `MIT`, `CC-BY-3.0`. */
  license: string;
  /** The address where the work is published. */
  source: string;
  /** The copyright notice, and the attribution or license text that the license requires. */
  paragraphs: string[];
}

/** Bundled works that are not packages: recordings, chord data and fonts. */
export const ASSET_CREDITS: Credit[] = [
  RECORDINGS_CREDIT,
  {
    name: "Chord voicings (chords-db)",
    license: "MIT",
    source: "https://github.com/tombatossals/chords-db",
    paragraphs: [
      "Copyright (c) 2016 David Rubert.",
      "The guitar and ukulele chords come from this collection, with some voicings left out and some added. Its licence is listed in full under @tombatossals/chords-db.",
    ],
  },
  {
    name: "Bravura",
    license: "OFL-1.1",
    source: "https://github.com/steinbergmedia/bravura",
    paragraphs: [
      'Copyright © 2019, Steinberg Media Technologies GmbH, with Reserved Font Name "Bravura".',
      "This font draws the Turkish and Arabic accidentals. Its licence, the SIL Open Font License 1.1, is listed in full under @vexflow-fonts/bravura.",
    ],
  },
];
