export interface ModelledInstrument {
  /** The string's stiffness coefficient B. */
  inharmonicity: number;
  /** From the bridge, as a fraction of the string's length. */
  pluckPosition: number;
  /** A pick or fingertip rounds the string's corner, which weakens the modes above this frequency. */
  pluckCutoffHz: number;
  /** Decay rates per second: a constant loss to the air, and internal losses that rise with frequency. */
  damping: { constant: number; perHz: number; perHzSquared: number };
  /** The resonances of the enclosed air and of the top. */
  bodyModes: { frequencyHz: number; quality: number; gain: number }[];
}

/** Steel strings, played with a pick. */
export const GUITAR: ModelledInstrument = {
  inharmonicity: 1.5e-5,
  pluckPosition: 0.18,
  pluckCutoffHz: 3500,
  damping: { constant: 0.5, perHz: 9e-4, perHzSquared: 1.5e-7 },
  bodyModes: [
    { frequencyHz: 100, quality: 10, gain: 1.2 },
    { frequencyHz: 200, quality: 12, gain: 1.6 },
    { frequencyHz: 390, quality: 12, gain: 1 },
    { frequencyHz: 800, quality: 4, gain: 0.7 },
    { frequencyHz: 2600, quality: 1.2, gain: 1.4 },
  ],
};

/** Short nylon strings, played with a finger where the neck meets a small body. */
export const UKULELE: ModelledInstrument = {
  inharmonicity: 3e-5,
  pluckPosition: 0.37,
  pluckCutoffHz: 2200,
  damping: { constant: 1.4, perHz: 2e-3, perHzSquared: 8e-7 },
  bodyModes: [
    { frequencyHz: 260, quality: 10, gain: 1.2 },
    { frequencyHz: 560, quality: 10, gain: 1.6 },
    { frequencyHz: 950, quality: 6, gain: 1.2 },
    { frequencyHz: 2000, quality: 1.5, gain: 1 },
  ],
};
