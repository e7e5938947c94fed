export const rhythm = {
  beat: {
    name: "Beat",
    summary: "The steady pulse that you tap your foot to",
    detail:
      "Beats are counted in repeating groups, most often of four. A metronome ticks once on each.",
  },
  tempo: {
    name: "Tempo (BPM)",
    summary: "How fast the beats go",
    detail: "It is counted in beats per minute. 60\u00a0BPM is one beat a second, and 120 is two.",
  },
  tempoMarking: {
    name: "Tempo marking",
    summary: "An Italian word for a speed",
    detail:
      "From slow to fast: Grave, Largo, Larghetto, Adagio, Andante, Moderato, Allegro, Presto and Prestissimo. Each is a range and a mood, not an exact number.",
  },
  metronome: {
    name: "Metronome",
    summary: "A steady tick to play along with",
    detail:
      "It shows you where you rush or drag. Start slowly enough to play without mistakes. A preset keeps the settings of a piece for next time.",
  },
  bar: {
    name: "Bar",
    summary: "One group of beats",
    detail:
      "Also called a measure. When you count “1, 2, 3, 4” and start again, that was one bar. Its first beat is the downbeat.",
  },
  timeSignature: {
    name: "Time signature",
    summary: "Two numbers that say how a bar is counted",
    detail:
      "The upper one is the number of beats, and the lower one their note value. A waltz is in 3/4: three quarter notes to the bar. 6/8 is felt as two groups of three.",
  },
  additiveMeter: {
    name: "Uneven groups (aksak)",
    summary: "A bar made of twos and threes",
    detail:
      "Also called additive time. 9/8 counted as 2+2+2+3 is common in Turkish and Balkan music. The first beat of each group is stressed.",
  },
  accent: {
    name: "Accent",
    summary: "A beat that is played more strongly",
    detail: "Accents give a rhythm its shape. The first beat of a bar usually has one.",
  },
  noteValue: {
    name: "Note value",
    summary: "How long a note lasts",
    detail:
      "A whole note fills a bar of 4/4. It splits into two halves, four quarters, eight eighths or sixteen 16ths, and on into 32nds and 64ths.",
  },
  subdivision: {
    name: "Subdivision",
    summary: "Splitting each beat into equal parts",
    detail:
      "Count “1 and 2 and” for two parts. The extra ticks make a slow tempo much easier to hold.",
  },
  triplet: {
    name: "Triplet",
    summary: "Three even notes in the time of two",
    detail: "Count “1-and-a, 2-and-a”. Triplets give blues and shuffle rhythms their rolling feel.",
  },
  tapTempo: {
    name: "Tap tempo",
    summary: "Finding a tempo by tapping along",
    detail:
      "Tap once on each beat of a song, and the metronome takes its speed. More taps give a steadier result.",
  },
  speedTrainer: {
    name: "Speed trainer",
    summary: "A metronome that speeds up by itself",
    detail:
      "It starts at an easy tempo and adds a small step every few bars, so you build speed without stopping.",
  },
};
