export const parts = {
  headstock: {
    name: "Headstock",
    summary: "The end of the neck that holds the pegs",
    detail:
      "The strings pass over the nut and wind onto their posts here. On a violin or an oud it is called the pegbox.",
  },
  peg: {
    name: "Tuning peg",
    summary: "What you turn to tune a string",
    detail:
      "Also called a tuner or machine head. It turns the post, or on a classical guitar the roller, that the string winds around. Locking tuners clamp the string, so it needs hardly any winding.",
  },
  nut: {
    name: "Nut",
    summary: "The slotted strip at the top of the fretboard",
    detail:
      "Its slots space the strings and set their height over fret 1. A nut slot that is too high makes the first frets sharp, and one too low makes the open string buzz.",
  },
  neck: {
    name: "Neck",
    summary: "The long part that your hand holds",
    detail:
      "It carries the fretboard, and the strings pull it into a slight bow. Wood moves with humidity, so a neck can change with the seasons.",
  },
  fretboard: {
    name: "Fretboard",
    summary: "The face of the neck, where you press the strings",
    detail:
      "Also called the fingerboard. Its dots help you count the frets, and a double dot usually marks fret 12.",
  },
  fret: {
    name: "Fret",
    summary: "A metal strip across the neck",
    detail:
      "Press a string just behind a fret, and it sounds from there. Frets count from the nut, and on a guitar each is a semitone higher. A fretless instrument has none.",
  },
  trussRod: {
    name: "Truss rod",
    summary: "A steel rod inside the neck that sets its bow",
    detail:
      "Tightening its adjuster straightens the neck, and loosening it adds relief. Make a quarter turn at most, retune and measure. Never force it.",
  },
  body: {
    name: "Body",
    summary: "The large part that carries the bridge",
    detail:
      "An acoustic’s body is hollow, and its top, the soundboard, makes the sound. Electrics such as the Strat, Tele and Les Paul have a solid body, and need pickups.",
  },
  pickup: {
    name: "Pickup",
    summary: "Turns a string’s vibration into an electric signal",
    detail:
      "It is a magnet and a coil under steel strings. The neck pickup sounds warm, and the bridge pickup bright. The nearer it is to a string, the louder that string.",
  },
  pickguard: {
    name: "Pickguard",
    summary: "The plate that protects the body from your pick",
    detail:
      "On a Strat, the pickups hang from it by their height screws. On a Les Paul, each hangs in a plastic frame of its own, the pickup ring.",
  },
  bridge: {
    name: "Bridge",
    summary: "Where the strings meet the body",
    detail:
      "It holds the saddles and passes the vibration on. A fixed bridge, or hardtail, stays still, while a tremolo rocks.",
  },
  saddle: {
    name: "Saddle",
    summary: "The point on the bridge where a string rests",
    detail:
      "Its position sets the string’s length, and so its intonation. Its height sets the string height. Most electrics have one per string, and acoustics one strip for all.",
  },
  tremolo: {
    name: "Tremolo",
    summary: "A bridge that rocks to bend the pitch",
    detail:
      "You move it with an arm, the whammy bar. Springs balance the pull of the strings, so on a floating tremolo, tuning one string shifts the others.",
  },
  lockingTremolo: {
    name: "Locking tremolo",
    summary: "A tremolo that clamps each string at both ends",
    detail:
      "The Floyd Rose, common on Superstrats, is the best known. Clamps at the nut and the saddles keep it in tune. While the nut is locked, use only the fine tuners.",
  },
  fineTuner: {
    name: "Fine tuner",
    summary: "A small screw for the last few cents",
    detail:
      "You find them on a locking tremolo and on a violin’s tailpiece. Their travel is short, so set them to the middle before you tune with the pegs.",
  },
  tuneOMatic: {
    name: "Tune-o-matic",
    summary: "The bridge on two posts, as on a Les Paul",
    detail:
      "A wheel or screw on each post sets the height of all strings at once. Each saddle has its own screw for intonation.",
  },
  archtop: {
    name: "Archtop",
    summary: "A hollow jazz guitar with a curved top",
    detail:
      "Its bridge usually stands loose, held only by the strings. Change them one at a time, so that it stays in place.",
  },
  tailpiece: {
    name: "Tailpiece",
    summary: "Anchors the strings behind the bridge",
    detail:
      "Les Pauls, archtops, violins and mandolins have one. Some fall off when all the strings are removed.",
  },
  bridgePin: {
    name: "Bridge pin",
    summary: "Holds a string in an acoustic’s bridge",
    detail:
      "It pushes the ball end aside, so that the ball catches under the top. Thumb pressure is enough to seat it.",
  },
  tieBlock: {
    name: "Tie block",
    summary: "Where strings are knotted on a classical bridge",
    detail:
      "Each string passes through a hole in the block and twists under itself. Its own pull then holds the knot.",
  },
};
