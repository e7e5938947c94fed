import { getTuningInstrument, type Instrument, type LocalizedName, type Tuning } from ".";

export interface InstrumentNames {
  getInstrumentName: (instrument: Instrument) => string;
  getTuningName: (tuning: Tuning) => string;
  /** `Guitar · Standard`, or the instrument's name alone if it has no strings. */
  formatInstrumentAndTuning: (tuning: Tuning) => string;
}

export function createInstrumentNames(language: string): InstrumentNames {
  function getName({ name, turkishName = name }: LocalizedName): string {
    return language === "tr" ? turkishName : name;
  }

  return {
    getInstrumentName: getName,
    getTuningName: getName,
    formatInstrumentAndTuning(tuning) {
      const instrumentName = getName(getTuningInstrument(tuning));
      return tuning.notes.length === 0 ? instrumentName : `${instrumentName} · ${getName(tuning)}`;
    },
  };
}
