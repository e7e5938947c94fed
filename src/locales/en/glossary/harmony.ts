export const harmony = {
  chord: {
    name: "Chord",
    summary: "Several notes played together",
    detail:
      "The simplest, a triad, has three: a root, a third and a fifth. A chord’s name is its root followed by its type, so Am is A minor.",
  },
  chordDiagram: {
    name: "Chord diagram",
    summary: "A picture of where your fingers go",
    detail:
      "The long lines are strings, with string 1 on top, and the thick bar is the nut. Fingers count from 1, the index, to 4. A ring is an open string, and a cross is one that you don’t play.",
  },
  barre: {
    name: "Barre",
    summary: "One finger pressing several strings",
    detail:
      "Lay the finger flat, close behind the fret. A barre chord without open strings can slide along the neck: F moved up two frets is G.",
  },
  voicing: {
    name: "Voicing (shape)",
    summary: "One of the ways to play a chord",
    detail:
      "The same chord can be held in several places, with its notes in another order. A big chord often leaves out its fifth, and on four strings even its root.",
  },
  root: {
    name: "Root",
    summary: "The note that a chord or scale is built on",
    detail:
      "It gives the chord its name: C is the root of C, Cm and C7. The other notes are numbered by their distance from it.",
  },
  interval: {
    name: "Interval",
    summary: "The distance between two notes",
    detail: "Count the note names, both ends included: C to E is a third, and C to G is a fifth.",
  },
  third: {
    name: "Third",
    summary: "The interval that makes a chord major or minor",
    detail:
      "A major third is four semitones, as from C to E. A minor third is three, as from C to E♭, and is written ♭3.",
  },
  fifth: {
    name: "Fifth",
    summary: "Seven semitones, as from C to G",
    detail:
      "After the octave it is the smoothest interval. Violins and mandolins are tuned in fifths. A bass is tuned in fourths, which are five semitones.",
  },
  major: {
    name: "Major",
    summary: "The bright-sounding chord or scale",
    detail:
      "A major chord is a root, a major third and a fifth: C, E and G. A chord name with nothing after the note is major.",
  },
  minor: {
    name: "Minor",
    summary: "The darker-sounding chord or scale",
    detail:
      "Lower the third of a major chord by a semitone, and it is minor: C, E♭ and G. It is written with a small m, as in Cm.",
  },
  seventh: {
    name: "Seventh chord",
    summary: "A triad with a fourth note on top",
    detail:
      "C7, the dominant seventh, adds B♭ to C major and wants to move on. Cmaj7 adds B and sounds soft. Cm7 is C minor with B♭.",
  },
  suspendedChord: {
    name: "Suspended chord",
    summary: "A chord whose third is replaced",
    detail:
      "Sus2 uses the second instead, and sus4 the fourth. It is neither major nor minor, so it sounds open and unfinished.",
  },
  diminishedChord: {
    name: "Diminished chord",
    summary: "A minor chord with a lowered fifth",
    detail:
      "Cdim, or C°, is C, E♭ and G♭. It sounds tense, and usually leads to another chord. With B♭ added it is half-diminished, Cm7♭5.",
  },
  augmentedChord: {
    name: "Augmented chord",
    summary: "A major chord with a raised fifth",
    detail:
      "Caug, or C+, is C, E and G♯. It sounds restless, and is mostly a step between two other chords.",
  },
  extendedChord: {
    name: "Extended chord",
    summary: "A seventh chord with a 9th, 11th or 13th",
    detail:
      "The numbers count on past the octave, so the 9th of C is D. An added-note chord, such as Cadd9 or C6, takes the extra note without the seventh.",
  },
  alteredChord: {
    name: "Altered chord",
    summary: "A chord with a note moved by a semitone",
    detail:
      "The name says which: in E7♯9 the ninth is raised, and in C7♭5 the fifth is lowered. Jazz and blues use them for tension.",
  },
  powerChord: {
    name: "Power chord",
    summary: "Just a root and its fifth",
    detail:
      "It is written with a 5, as in E5. With no third it is neither major nor minor, and it stays clear through a distorted amp.",
  },
  slashChord: {
    name: "Slash chord",
    summary: "A chord with another note in the bass",
    detail:
      "C/G, said “C over G”, is C major with G as its lowest note. If that note belongs to the chord, it is an inversion. On a ukulele, just play the chord before the slash.",
  },
  scale: {
    name: "Scale",
    summary: "A ladder of notes within an octave",
    detail:
      "Melodies and chords are made from its steps. C major is C D E F G A B, the piano’s white keys. For a guitar’s “scale”, see scale length.",
  },
  key: {
    name: "Key",
    summary: "The home note and scale of a song",
    detail:
      "A song in G major mostly uses that scale, and feels finished when it lands on G. That home note is the tonic.",
  },
  accidental: {
    name: "Accidental",
    summary: "A sign that raises or lowers a note",
    detail:
      "♯ raises it by a semitone, and ♭ lowers it. On a guitar, A♯ and B♭ are two names for the same fret. Makam music has more signs, for smaller steps.",
  },
  solfege: {
    name: "Solfège",
    summary: "Naming the notes Do, Re, Mi",
    detail:
      "Do Re Mi Fa Sol La Si are the letters C D E F G A B. German names use letters too, but call B “H”, and B♭ “B”. Choose yours in Settings.",
  },
};
