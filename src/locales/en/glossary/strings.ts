export const strings = {
  gauge: {
    name: "Gauge",
    summary: "The thickness of a string",
    detail:
      "It is given in thousandths of an inch, so a 10 is .010\u00a0in, about 0.25\u00a0mm. A set is named after its outer strings, as in 10–46. Lighter gauges are easier to press and bend.",
  },
  tension: {
    name: "Tension",
    summary: "How hard a tuned string pulls",
    detail:
      "A thicker string, a longer scale or a higher note means more tension. Too little feels slack and buzzes. Too much feels stiff, and can break the string or strain the guitar. It is given in kilograms (kg) or pounds (lb).",
  },
  scaleLength: {
    name: "Scale length",
    summary: "The vibrating length of an open string",
    detail:
      "Measure from the nut to fret 12, and double it. Most guitars are between 628 and 650\u00a0mm (24.75 to 25.6\u00a0in), and most basses 864\u00a0mm (34\u00a0in).",
  },
  woundString: {
    name: "Wound string",
    summary: "A core with wire wrapped around it",
    detail:
      "The winding adds weight for low notes, and keeps the string flexible. It is usually nickel on electrics and bronze on acoustics. A w marks it, as in 26w.",
  },
  plainString: {
    name: "Plain string",
    summary: "A single smooth strand",
    detail:
      "The thinnest two or three strings of a guitar are plain steel or nylon. They slip more easily, so they get more turns on the post.",
  },
  nylonString: {
    name: "Nylon string",
    summary: "The soft string of classical guitars and ukuleles",
    detail:
      "A nylon set pulls about half as hard as an acoustic’s steel one, and takes days to settle. Never put steel strings on an instrument made for nylon.",
  },
  ballEnd: {
    name: "Ball end",
    summary: "The small metal ring at one end of a string",
    detail:
      "It anchors the string in the bridge or the tailpiece. If it is not seated, the string keeps slipping flat.",
  },
  course: {
    name: "Course",
    summary: "Strings that are played together as one",
    detail:
      "A 12-string guitar has six pairs, and a bağlama three groups. These doubled strings are tuned in unison or an octave apart. Pluck one at a time to tune them.",
  },
  bassAndTreble: {
    name: "Bass and treble",
    summary: "Low sounds and high sounds",
    detail:
      "A guitar’s bass side has the thick strings, and its treble side the thin ones. Strings are numbered from the treble side, so string 1 is the high E.",
  },
  restringing: {
    name: "Restringing",
    summary: "Putting on new strings",
    detail:
      "Old strings sound dull and play out of tune. A set’s life is often one to three months of regular playing. New ones go flat until they have stretched in.",
  },
  pegWinder: {
    name: "Peg winder",
    summary: "A crank that turns a peg quickly",
    detail:
      "It fits over the peg’s button, and saves time when you restring. Most have a notch for lifting bridge pins.",
  },
};
