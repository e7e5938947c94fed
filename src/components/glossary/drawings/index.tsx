import type { ReactElement } from "react";

import { VoicingDiagram } from "@/components/chords/VoicingDiagram";
import type { TermId } from "@/data/glossary/terms";
import { parseVoicing } from "@/lib/chords/voicing";

import { GuitarParts } from "./GuitarParts";
import { NeckSide } from "./NeckSide";
import { PianoKeys } from "./PianoKeys";
import { PitchRuler } from "./PitchRuler";
import { RhythmBar } from "./RhythmBar";
import { StringCloseUp } from "./StringCloseUp";
import {
  AmplifiedWave,
  BeatingWave,
  ClippedWave,
  DecayingWave,
  HarmonicString,
  LowAndHighWaves,
  PureFifthWaves,
} from "./waves";

export const TERM_DRAWINGS: Partial<Record<TermId, ReactElement>> = {
  pitch: <LowAndHighWaves />,
  frequency: <LowAndHighWaves />,
  beating: <BeatingWave />,
  harmonic: <HarmonicString />,
  sustain: <DecayingWave />,
  pluck: <DecayingWave />,
  gain: <AmplifiedWave />,
  pureInterval: <PureFifthWaves />,
  wolf: <BeatingWave />,
  clipping: <ClippedWave />,

  cent: <PitchRuler semitoneCount={1} stepCount={10} unitsPerStep={10} />,
  quarterTone: <PitchRuler semitoneCount={1} stepCount={2} unitsPerStep={50} />,
  equalTemperament: <PitchRuler semitoneCount={12} stepCount={12} unitsPerStep={1} />,
  comma: <PitchRuler semitoneCount={2} stepCount={9} unitsPerStep={1} />,

  sharp: <PianoKeys notes="F4 F#4" />,
  flat: <PianoKeys notes="Bb4 B4" />,
  semitone: <PianoKeys notes="C4 C#4" />,
  wholeTone: <PianoKeys notes="C4 D4" />,
  octave: <PianoKeys notes="C4 C5" />,
  interval: <PianoKeys notes="C4 G4" />,
  third: <PianoKeys notes="C4 E4" />,
  fifth: <PianoKeys notes="C4 G4" />,
  scale: <PianoKeys notes="C4 D4 E4 F4 G4 A4 B4 C5" />,
  chord: <PianoKeys notes="C4 E4 G4" />,
  major: <PianoKeys notes="C4 E4 G4" />,
  minor: <PianoKeys notes="C4 Eb4 G4" />,
  seventh: <PianoKeys notes="C4 E4 G4 Bb4" />,
  suspendedChord: <PianoKeys notes="C4 F4 G4" />,
  diminishedChord: <PianoKeys notes="C4 Eb4 Gb4" />,
  augmentedChord: <PianoKeys notes="C4 E4 G#4" />,
  extendedChord: <PianoKeys notes="C4 E4 G4 Bb4 D5" />,

  chordDiagram: <VoicingDiagram variant="detailed" voicing={parseVoicing("x32010", "032010")} />,
  barre: <VoicingDiagram variant="detailed" voicing={parseVoicing("133211", "134211")} />,
  powerChord: <VoicingDiagram variant="detailed" voicing={parseVoicing("022xxx", "012000")} />,

  headstock: <GuitarParts part="headstock" />,
  peg: <GuitarParts part="pegs" />,
  nut: <GuitarParts part="nut" />,
  neck: <GuitarParts part="neck" />,
  fretboard: <GuitarParts part="neck" />,
  fret: <GuitarParts part="frets" />,
  body: <GuitarParts part="body" />,
  pickup: <GuitarParts part="pickups" />,
  bridge: <GuitarParts part="bridge" />,
  saddle: <GuitarParts part="saddles" />,
  capo: <GuitarParts part="capo" />,
  scaleLength: <GuitarParts part="scaleLength" />,

  relief: <NeckSide subject="relief" />,
  backBow: <NeckSide subject="backBow" />,
  trussRod: <NeckSide subject="trussRod" />,
  action: <NeckSide subject="action" />,
  liftedFret: <NeckSide subject="liftedFret" />,

  woundString: <StringCloseUp part="winding" />,
  plainString: <StringCloseUp part="core" />,
  ballEnd: <StringCloseUp part="ballEnd" />,

  beat: <RhythmBar groupSizes={[4]} />,
  bar: <RhythmBar groupSizes={[4]} />,
  accent: <RhythmBar groupSizes={[4]} />,
  timeSignature: <RhythmBar groupSizes={[3]} />,
  additiveMeter: <RhythmBar groupSizes={[2, 2, 2, 3]} />,
  subdivision: <RhythmBar groupSizes={[4]} ticksPerBeat={2} />,
  triplet: <RhythmBar groupSizes={[4]} ticksPerBeat={3} />,
};
