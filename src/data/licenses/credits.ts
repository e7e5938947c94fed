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
export const ASSET_CREDITS: Credit[] = [];
