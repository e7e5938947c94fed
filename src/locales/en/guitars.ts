export const guitars = {
  title: "My guitars",
  newTitle: "New guitar",
  editTitle: "Edit guitar",
  tune: "Tune this guitar",
  tuneNamed: "Tune {{name}}",
  setup: "Setup",
  status: {
    label: "Strings: {{strings}}, Setup: {{setup}}",
    daysLeft_one: "{{count}} day left",
    daysLeft_other: "{{count}} days left",
    due: "Change now",
    noDate: "No date yet",
    needsWork_one: "{{count}} needs work",
    needsWork_other: "{{count}} need work",
    partlyChecked: "{{checkedCount}} of {{total}} checked",
    allGood: "All good",
    notChecked: "Not checked",
  },
  presetsLabel: "Start from the one most like yours.",
  presets: {
    strat: "Strat style",
    steelString: "Acoustic",
    classical: "Classical",
    bass: "Bass",
    lesPaul: "Les Paul style",
    tele: "Tele style",
    lockingTremolo: "Superstrat",
    archtop: "Jazz archtop",
    sevenString: "7-string",
    twelveString: "12-string",
    fiveStringBass: "5-string bass",
  },
  name: {
    label: "Name",
    placeholder: "What you call it",
    errors: { empty: "Give your guitar a name.", tooLong: "Use at most {{maximum}} characters." },
  },
  instrument: "Instrument",
  type: "Type",
  types: { guitar: "Guitar", bass: "Bass", other: "Other" },
  style: "Style",
  styles: { electric: "Electric", steelString: "Acoustic", classical: "Classical" },
  frets: "Frets",
  scale: {
    label: "Scale length",
    hint: "Nut to fret 12, doubled. In millimetres or inches.",
    parsed: "{{millimetres}} mm, or {{inches}} in. Nut to fret 12, doubled.",
    errors: {
      notALength: "Enter a length such as 648 or 25.5.",
      outOfRange:
        "A scale is {{minimumMm}} to {{maximumMm}} mm, or {{minimumInches}} to {{maximumInches}} in.",
    },
  },
  strings: "Strings",
  stringCount: "Number of strings",
  tuning: "Tuning",
  material: "Material",
  materials: { nickel: "Nickel", bronze: "Bronze", nylon: "Nylon" },
  nylonOnly: "Nylon only",
  gauges: {
    label: "Gauges",
    hint: "Type or paste, in either order. “w” marks a wound string.",
    errors: {
      wrongCount:
        "This guitar needs {{stringCount}} gauges, one per string. You entered {{typedCount}}.",
      notAGauge: "“{{text}}” is not a gauge. Write it like 10, .010 or 26w.",
      ambiguousUnit:
        "“{{text}}” could be inches or millimetres. Write it like .046, 46 or 1.17\u00a0mm.",
      outOfRange:
        "“{{text}}” is out of range. Gauges run from {{minimum}} to {{maximum}} thousandths of an inch.",
    },
  },
  stringChanges: "String changes",
  lastRestring: "Last restrung",
  stringLife: "String life",
  stringLifeDays: "{{days}} days",
  hardware: "Hardware",
  bridge: "Bridge",
  bridges: {
    fixed: { name: "Fixed", description: "Screwed to the body, as on a Tele or most basses" },
    tuneOMatic: {
      name: "Tune-o-matic",
      description: "On two posts with a tailpiece, as on a Les Paul",
    },
    tremolo: { name: "Tremolo", description: "Rocks against springs, as on a Strat" },
    lockingTremolo: {
      name: "Locking tremolo",
      description: "Floyd Rose style, with clamps at the nut",
    },
    archtop: { name: "Archtop", description: "Stands loose on the top, held by the strings" },
    acoustic: { name: "Acoustic", description: "One saddle in a slot, with pins or a tie block" },
  },
  trussRod: "Adjustable truss rod",
  trussRodHint: "Most classical guitars have none",
  pickups: "Pickups",
  pickupPositions: { neck: "Neck", middle: "Middle", bridge: "Bridge" },
  delete: {
    action: "Delete guitar",
    title: "Delete this guitar?",
    message: "“{{name}}” and its string reminder will be deleted. This cannot be undone.",
    messageWithLog_one:
      "“{{name}}”, its {{count}} setup log entry and its string reminder will be deleted. This cannot be undone.",
    messageWithLog_other:
      "“{{name}}”, its {{count}} setup log entries and its string reminder will be deleted. This cannot be undone.",
  },
  tour: {
    guitar: {
      title: "Your guitars",
      message: "Tap one to edit it, or its dial to tune it. Swipe left to delete.",
    },
    add: { title: "Add them all", message: "Each keeps its own strings, reminder and setup log." },
  },
  formTour: {
    presets: {
      title: "One tap fills it in",
      message: "Pick the nearest guitar, then change what differs.",
    },
    gauges: {
      title: "From the packet",
      message: "Tap a common set, or type the numbers on your packet.",
    },
    stringLife: {
      title: "Fresh strings",
      message: "Truepeg counts the days from your last string change.",
    },
  },
};
