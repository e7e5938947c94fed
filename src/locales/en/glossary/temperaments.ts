export const temperaments = {
  temperament: {
    name: "Temperament",
    summary: "A way to space the twelve notes",
    detail:
      "Twelve fixed notes cannot make every interval pure. A temperament decides which are tempered, that is, slightly mistuned. If in doubt, use equal.",
  },
  equalTemperament: {
    name: "Equal temperament",
    summary: "Twelve semitones of exactly the same size",
    detail:
      "It is today’s standard, and a guitar’s frets are placed for it. Every key sounds alike. Its fifths are nearly pure, and its major thirds 14 cents wide.",
  },
  pureInterval: {
    name: "Pure interval",
    summary: "Two notes that blend without wavering",
    detail:
      "Their frequencies are in a simple ratio: 2 to 1 for an octave, 3 to 2 for a fifth, and 5 to 4 for a major third. A slightly smaller one is called narrow.",
  },
  justIntonation: {
    name: "Just intonation",
    summary: "A tuning built from pure intervals",
    detail:
      "The main chords of one key sound perfectly still, and distant keys sound sour. Singers and string players lean toward it by ear.",
  },
  pythagorean: {
    name: "Pythagorean tuning",
    summary: "A tuning built from pure fifths",
    detail:
      "Its major thirds are wide and bright. It suits medieval music, and the open strings of a violin.",
  },
  meantone: {
    name: "Meantone",
    summary: "Narrow fifths in return for sweeter thirds",
    detail:
      "It was the usual keyboard tuning of the Renaissance and early Baroque. In 1/4-comma meantone the common major thirds are pure, and a few keys are unusable.",
  },
  wellTemperament: {
    name: "Well temperament",
    summary: "Every key is playable, each with its own colour",
    detail:
      "Common keys sound calm, and distant ones more tense. Werckmeister, Kirnberger, Vallotti, Young, Kellner and Neidhardt each devised one.",
  },
  wolf: {
    name: "Wolf fifth",
    summary: "The one fifth that is left badly out of tune",
    detail:
      "Meantone and Pythagorean tunings push their leftover error into one rarely used fifth. It wavers so much that it seems to howl.",
  },
  makam: {
    name: "Makam (maqam)",
    summary: "A scale with its own way of moving",
    detail:
      "In Turkish and Arabic music, a makam such as Rast or Hicaz sets the notes, the path of the melody and where it rests. Many of its notes lie between a piano’s keys.",
  },
  perde: {
    name: "Perde (in a makam)",
    summary: "A named pitch in Turkish music",
    detail:
      "Rast, Dügâh, Segâh and Neva are perdes. A name gives a place among the others, and the ahenk decides how high it sounds. The word also means a fret.",
  },
  comma: {
    name: "Comma",
    summary: "A very small step, about a quarter of a semitone",
    detail:
      "Turkish music theory splits a whole tone into 9 commas and the octave into 53, each 22.6 cents. In temperaments, it is the small error that pure intervals leave over.",
  },
  quarterTone: {
    name: "Quarter tone",
    summary: "Half a semitone, or 50 cents",
    detail:
      "Arabic music is written with 24 quarter tones to the octave. A half-flat or half-sharp sign moves a note by one. Players shade these notes by ear.",
  },
  karar: {
    name: "Karar (tonic)",
    summary: "The note that a makam ends on",
    detail:
      "It is the melody’s home. Rast comes to rest on the perde Rast, and Uşşak and Hicaz on Dügâh.",
  },
  guclu: {
    name: "Güçlü (ghammaz)",
    summary: "A makam’s second most important note",
    detail:
      "The melody circles it and pauses on it, as on a Western dominant. It is most often the fourth or fifth step above the karar.",
  },
  ahenk: {
    name: "Ahenk",
    summary: "The pitch level that Turkish music is played at",
    detail:
      "The same written piece can sound higher or lower, and each level is named after a size of ney. In Bolahenk the perde Rast sounds as D, and in Mansur as G.",
  },
};
