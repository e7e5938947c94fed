export interface Tuning {
  id: string;
  name: string;
  /** Every physical string at sounding pitch, from the bass side. */
  notes: string[];
  pro: boolean;
}

export const STANDARD_GUITAR_TUNING: Tuning = {
  id: "guitar-standard",
  name: "Standard",
  notes: ["E2", "A2", "D3", "G3", "B3", "E4"],
  pro: false,
};
