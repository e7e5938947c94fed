import type { TermId } from "@/data/glossary/terms";
import type { RestringStep } from "@/lib/setup/restringSteps";

/** The glossary terms that each step's text relies on. */
export const TERM_IDS_BY_STEP: Record<RestringStep, TermId[]> = {
  prepare: ["pegWinder", "gauge"],
  blockTremolo: ["tremolo", "bridge"],
  unlockNut: ["nut", "hexKey", "fineTuner"],
  loosen: ["peg", "pitch"],
  cutOut: ["pickup", "peg", "bridge"],
  unclamp: ["saddle", "lockingTremolo"],
  pullPin: ["bridgePin", "pegWinder"],
  untie: ["tieBlock", "peg"],
  clean: ["fretboard", "fret"],
  threadBridge: ["gauge", "ballEnd", "saddle"],
  threadTailpiece: ["tailpiece", "ballEnd", "saddle"],
  clampSaddle: ["ballEnd", "saddle", "nut"],
  seatPin: ["ballEnd", "bridgePin"],
  tieBridge: ["tieBlock", "woundString", "plainString"],
  measureSlack: ["peg", "plainString"],
  cutToLength: ["peg", "woundString"],
  tieRoller: ["peg", "nylonString"],
  wind: ["woundString", "plainString"],
  stretch: ["fret", "flat"],
  trim: ["headstock"],
  repeat: ["tuning"],
  levelTremolo: ["tremolo", "tension"],
  lockNut: ["nut", "fineTuner"],
  tune: ["flat", "octave"],
};
