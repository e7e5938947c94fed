export const pitch = {
  pitch: {
    name: "Pitch",
    summary: "How high or low a sound is",
    detail:
      "A string sounds higher when it is tighter, shorter or thinner. To tune it is to bring its pitch to the right note.",
  },
  note: {
    name: "Note",
    summary: "A pitch with a name",
    detail:
      "Notes are named A to G, and then the names repeat. The number after a name is its octave: a guitar’s lowest string is E2, and its highest is E4.",
  },
  frequency: {
    name: "Frequency (Hz)",
    summary: "How many times a second something vibrates",
    detail:
      "It is counted in hertz, or Hz. The faster the vibration, the higher the pitch. A guitar’s low E string swings about 82 times a second.",
  },
  cent: {
    name: "Cent",
    summary: "One hundredth of a semitone",
    detail:
      "A tuner shows how far off you are in cents: minus is too low, and plus is too high. Most people hear a note within about 5 cents as in tune. Precision mode aims for half a cent.",
  },
  sharp: {
    name: "Sharp (♯)",
    summary: "Too high, or a semitone higher",
    detail:
      "A string that is sharp is above its note, so loosen it. After a note name, ♯ means one semitone up: F♯ is one fret above F.",
  },
  flat: {
    name: "Flat (♭)",
    summary: "Too low, or a semitone lower",
    detail:
      "A string that is flat is below its note, so tighten it. After a note name, ♭ means one semitone down: B♭ is one fret below B.",
  },
  semitone: {
    name: "Semitone",
    summary: "The step from one fret to the next",
    detail:
      "Also called a half step. It is the distance from any piano key to its nearest neighbour, black or white. Twelve semitones make an octave.",
  },
  wholeTone: {
    name: "Whole tone",
    summary: "Two semitones, or two frets",
    detail:
      "Also called a whole step. C to D is a whole tone. To tune a whole step down, lower every string by two semitones.",
  },
  octave: {
    name: "Octave",
    summary: "The same note, higher or lower",
    detail:
      "A note an octave up vibrates twice as fast and has the same name. On a guitar, fret 12 is an octave above the open string.",
  },
  referencePitch: {
    name: "Reference pitch",
    summary: "The one note that all others are tuned from",
    detail:
      "Standard concert pitch sets A4 to 440\u00a0Hz. Many orchestras use 442, and baroque groups often 415. Change it only to match the people you play with.",
  },
  tuning: {
    name: "Tuning",
    summary: "The notes of the open strings",
    detail:
      "A guitar’s standard tuning is E A D G B E, from thickest to thinnest. Any other set of notes, such as DADGAD, is an alternate tuning.",
  },
  dropTuning: {
    name: "Drop tuning",
    summary: "The lowest string goes down a whole tone",
    detail:
      "In Drop D, the low E becomes D and the others stay. One finger across the three lowest strings then plays a power chord. Drop C is the same, with every string a whole tone lower.",
  },
  openTuning: {
    name: "Open tuning",
    summary: "The open strings make a chord",
    detail:
      "Open G, D G D G B D, sounds a G major chord with no fingers down. Slide, blues and folk players use such tunings a lot.",
  },
  reentrantTuning: {
    name: "Re-entrant tuning",
    summary: "The strings do not run from low to high",
    detail:
      "On a standard ukulele the G string is higher than the C beside it, which is called high G. A low G ukulele has that string an octave lower.",
  },
  openString: {
    name: "Open string",
    summary: "A string played without pressing it",
    detail:
      "It rings along its whole length, from the nut to the saddle. You tune with open strings, and a chord diagram marks them with a ring.",
  },
  unison: {
    name: "Unison",
    summary: "Two strings on exactly the same pitch",
    detail:
      "The pairs of a mandolin are tuned in unison. Tune one string at a time, until the two sound like one and stop wavering.",
  },
  beating: {
    name: "Beating",
    summary: "The wavering of two notes that almost match",
    detail:
      "The closer the two pitches, the slower the wavering. When it stops, they are in tune. That is how you tune by ear.",
  },
  harmonic: {
    name: "Harmonic",
    summary: "A bell-like note from a lightly touched string",
    detail:
      "Touch the string right over fret 12 without pressing, pluck, and lift your finger. It vibrates in two halves and sounds an octave higher. Such overtones are part of every note.",
  },
  chromatic: {
    name: "Chromatic",
    summary: "Using all twelve notes",
    detail:
      "A chromatic tuner names whichever note is nearest to what it hears, so it works for any instrument or voice. You need to know which note you want.",
  },
  transposition: {
    name: "Transposition",
    summary: "Moving every note by the same distance",
    detail:
      "It puts a song or a tuning higher or lower, often to suit a voice. Some winds transpose by design: a written C on a B♭ trumpet sounds as B♭.",
  },
  capo: {
    name: "Capo",
    summary: "A clamp that holds all strings at one fret",
    detail:
      "Each fret raises every string by a semitone, so the same chord shapes play in a higher key. Put it just behind the fret, and check your tuning.",
  },
};
