export const restring = {
  title: "Restring",
  stepNumber: "Step {{number}} of {{total}}",
  progress: "Steps done",
  allSteps: "All steps",
  showStep: "Show step {{number}}: {{title}}",
  next: "Done, next step",
  finish: "Finish",
  finishNow: "Mark as restrung today",
  finished: "New strings noted. The next set is due in {{days}} days.",
  deletedGuitar: {
    title: "This guitar was deleted",
    message: "Its reminder will not come again. Pick another guitar to restring.",
  },
  steps: {
    prepare: {
      title: "Get ready",
      text: "Lay the guitar on a towel and support its neck. Have the new set, wire cutters and a dry cloth at hand. A peg winder saves time.",
    },
    blockTremolo: {
      title: "Support the tremolo",
      text: "Slide a folded cloth or a stack of cards under the back of the bridge, so that it stays level when a string comes off.",
    },
    unlockNut: {
      title: "Unlock the nut",
      text: "Loosen the clamps at the nut with a hex key. Set each fine tuner on the bridge to the middle of its travel.",
    },
    loosen: {
      title: "Loosen one string",
      text: "Start with the thickest. Pluck it as you turn its peg, so you hear the pitch fall, until it hangs slack. Leave the others in tune.",
    },
    cutOut: {
      title: "Take it off",
      text: "Cut the slack string near the pickups. Unwind one half from the post, and draw the other out of the bridge.",
    },
    unclamp: {
      title: "Release it from the saddle",
      text: "Loosen the bolt behind the saddle just until the string lifts out, and unwind the other end. Don’t let the small block fall out.",
    },
    pullPin: {
      title: "Pull the bridge pin",
      text: "Lift the pin straight up with the notch of a peg winder, without levering on the bridge. Take the string out and unwind it from its post.",
    },
    untie: {
      title: "Untie it",
      text: "Push the slack string back toward the bridge to open the knot, and draw it out. Unwind the other end from its roller.",
    },
    clean: {
      title: "Wipe the fretboard",
      text: "Rub the bare strip with a dry cloth, along each fret. Keep water and household cleaners away from the wood.",
    },
    threadBridge: {
      title: "Thread the new string",
      text: "Check its gauge. Feed it in the way the old one came out, through the back of the body or the bridge, until the ball end seats. Lay it over its saddle.",
    },
    threadTailpiece: {
      title: "Thread the tailpiece",
      text: "Check the new string’s gauge. Feed it through the tailpiece until the ball end seats, and lay it in the notch of its saddle.",
    },
    clampSaddle: {
      title: "Clamp the new string",
      text: "Cut off the ball end with its twisted part. Centre the string in the saddle and tighten the bolt until snug; force cracks the saddle. Run it under the nut clamp.",
    },
    seatPin: {
      title: "Seat the new string",
      text: "Drop the ball end into the hole. Press the pin in with its groove toward the neck, then pull the string until the ball catches under the top.",
    },
    tieBridge: {
      title: "Tie it to the bridge",
      text: "Pass 6\u00a0cm (2½\u00a0in) through the hole, bring it back around the string, and twist it under itself: once if wound, three times if plain. Trap the end behind the block’s back edge.",
    },
    measureSlack: {
      title: "Measure the slack",
      text: "Pull the string straight through its post, then ease it back by about 4\u00a0cm (1½\u00a0in), a little more for plain strings. Locking tuners need no slack.",
    },
    cutToLength: {
      title: "Cut it to length",
      text: "Bend the string at a right angle 9\u00a0cm (3½\u00a0in) past its post. Cut 2\u00a0cm (¾\u00a0in) beyond the bend, which keeps the winding tight, and push that end down into the post.",
    },
    tieRoller: {
      title: "Wind it on the roller",
      text: "Pass the string through the roller and loop the end under itself. Wind it over the top of the roller, clear of the wood, and slowly up to pitch.",
    },
    wind: {
      title: "Wind it downward",
      text: "Hold the string taut, and wind it the same way round as the old one, each turn below the last: two or three turns if wound, four or five if plain. Come up to pitch slowly.",
    },
    stretch: {
      title: "Stretch it in",
      text: "Lift the string gently by a finger’s width at fret 12, and retune. Repeat until it no longer goes flat.",
    },
    trim: {
      title: "Trim the end",
      text: "Cut off the spare length at the headstock, leaving a short stub. Hold the loose end so that it cannot fly off.",
    },
    repeat: {
      title: "Do the other strings",
      text: "Work from thick to thin in the same way. Bring each new string to pitch before you loosen the next.",
    },
    levelTremolo: {
      title: "Check the tremolo",
      text: "Take out any support and tune all strings, several times round. The bridge should sit as it did before. If it tilts, its springs need adjusting for the new set.",
    },
    lockNut: {
      title: "Lock the nut",
      text: "With the guitar in tune, tighten the clamps until snug. From now on use only the fine tuners: turning a peg can snap a locked string.",
    },
    tune: {
      title: "Tune up",
      text: "Go over all the strings twice, since each one pulls on the others. If one feels very tight and still reads flat, stop and check its octave.",
    },
  },
  cautions: {
    nylonOnly:
      "Use nylon strings only. Steel pulls about twice as hard, and can tear off the bridge.",
    sameGauges:
      "Your set is {{gauges}}. Other gauges pull differently, and the guitar may then need a setup.",
    looseBridge: "Only the strings hold this bridge in place. Never take them all off at once.",
    floatingBridge:
      "The strings balance the tremolo’s springs. Change one at a time, so the bridge keeps its angle.",
    neverCutTight: "Never cut a tight string. It can whip into your eye or scratch the finish.",
    flyingPin:
      "Thumb pressure is enough. Keep your face clear while tuning up: a loose pin can shoot out.",
    lockedNut:
      "The nut is locked, so use the fine tuners on the bridge. Turning a peg can snap the string.",
    nylonSettles:
      "Nylon goes flat for a few days. Just retune: pulling it, or tuning it sharp, spoils it.",
  },
  tour: {
    step: {
      title: "One step at a time",
      message: "The steps fit this guitar’s bridge and strings.",
    },
    tuner: {
      title: "A tuner at hand",
      message: "Bring each new string to pitch without losing your place.",
    },
    next: {
      title: "Check it off",
      message: "Your place is kept if you leave. Finishing restarts the count to your next change.",
    },
  },
};
