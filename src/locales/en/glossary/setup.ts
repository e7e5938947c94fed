export const setup = {
  setup: {
    name: "Setup",
    summary: "Adjusting a guitar to play easily and in tune",
    detail:
      "The order matters, because each step changes the next: neck relief, string height, pickups, then intonation. Check it after a change of gauge, tuning or season.",
  },
  relief: {
    name: "Relief",
    summary: "The slight forward bow of the neck",
    detail:
      "This concave curve gives the strings room to swing. Hold a string at frets 1 and 14: the gap at fret 7 is the neck relief, usually one or two sheets of paper thick.",
  },
  backBow: {
    name: "Back bow",
    summary: "A neck that humps up toward the strings",
    detail:
      "Such a convex neck has no relief, so the first frets buzz. Loosening the truss rod usually cures it.",
  },
  action: {
    name: "Action",
    summary: "String height: the gap between strings and frets",
    detail:
      "It is measured from the top of fret 12 to the underside of the string. Low action is easy to play, but can buzz. Set it at the saddles, after the relief.",
  },
  intonation: {
    name: "Intonation",
    summary: "How well a guitar stays in tune along the neck",
    detail:
      "Compare the harmonic at fret 12 with the note pressed there. If the pressed note is sharp, move the saddle away from the neck. If it is flat, move it closer.",
  },
  fretBuzz: {
    name: "Fret buzz",
    summary: "The rattle of a string hitting the frets",
    detail:
      "Buzz on the first frets points to too little relief. Buzz everywhere points to low action, and buzz in one spot to an uneven fret.",
  },
  deadNote: {
    name: "Dead note",
    summary: "A note that dies much sooner than its neighbours",
    detail:
      "Often the string chokes against a higher fret. A worn string or a resonance of the neck can do it too, so try a fresh string first.",
  },
  liftedFret: {
    name: "Lifted fret",
    summary: "A fret that stands above its neighbours",
    detail:
      "It makes the note below it buzz or choke. A short straight edge laid across three frets rocks on it. A technician can reseat or level it.",
  },
  sustain: {
    name: "Sustain",
    summary: "How long a note keeps ringing",
    detail: "Old strings, fret buzz and pickups that are too close to the strings all shorten it.",
  },
  pickupBalance: {
    name: "Pickup balance",
    summary: "The same volume from every string and pickup",
    detail:
      "A height screw at each end tilts a pickup toward the bass or the treble strings. Don’t go too close: the magnet then pulls the string out of tune.",
  },
  feelerGauge: {
    name: "Feeler gauge",
    summary: "Thin metal blades that measure small gaps",
    detail:
      "Each blade is marked with its thickness. The thickest one that slides between fret and string without lifting the string is the size of the gap.",
  },
  hexKey: {
    name: "Hex key",
    summary: "An L-shaped, six-sided wrench",
    detail:
      "Also called an Allen key. It turns many truss rods, saddle screws and nut clamps. Metric and inch sizes look alike, and a loose fit ruins the screw.",
  },
  technician: {
    name: "Technician",
    summary: "Someone who sets up and repairs guitars",
    detail:
      "One who also builds them is a luthier. Leave to them whatever cannot be undone, such as filing frets, nuts and saddles, and any truss rod that resists.",
  },
};
