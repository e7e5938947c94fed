import { calculateCents } from "@/lib/music/cents";
import { calculateNoteHz } from "@/lib/music/note";

import type { Pluck, PluckPitch } from "../pluck/measurePluck";
import { MIN_SUSTAIN_MS, type PluckRejection } from "../pluck/rejection";
import {
  type CellPosition,
  type CellReading,
  getCellMidi,
  getVerdict,
  type IntonationMap,
  setCell,
} from "./map";
import { calculateErrorSemitones, listRingingNotes } from "./ringingNotes";
import { findFirstEmptyPosition, listEmptyPositions, type ScanMode } from "./scanOrder";

/** A confirming pluck agrees with the first within this. */
const CONFIRMATION_TOLERANCE_CENTS = 6;
/** An open string whose pitch spreads more is still being tuned, and is no reference. */
const MAX_REFERENCE_SPREAD_CENTS = 3;
/** An open string further than this from its note is taken for another string. */
const MAX_TUNING_OFFSET_CENTS = 150;
/** An unpitched sound further below the open string's level is handling noise, and not a pluck. */
const MAX_DEAD_NOTE_ATTENUATION_DB = 30;

export type ScanFeedback =
  | PluckRejection
  | { reason: "unconfirmed" | "unconfirmedDead" | "unsteady" }
  | { reason: "outOfTune" | "semitoneSharp"; offsetCents: number };

/** What a scan knows besides its map. It is not stored, because a string drifts between visits. */
interface ScanCursor {
  /** A cell that the player chose to measure out of order. */
  chosenPosition: CellPosition | null;
  /** The cell that was measured or skipped last. */
  previousPosition: CellPosition | null;
  /** The open reading of the string that is being scanned. */
  reference: { stringIndex: number; cents: number; levelDb: number } | null;
  /** A reading that is not green, until a second pluck confirms it. */
  unconfirmedReading: CellReading | null;
  feedback: ScanFeedback | null;
}

export interface Scan extends ScanCursor {
  map: IntonationMap;
  mode: ScanMode;
}

const NO_ATTEMPTS = { unconfirmedReading: null, feedback: null };

export const INITIAL_CURSOR: ScanCursor = {
  ...NO_ATTEMPTS,
  chosenPosition: null,
  previousPosition: null,
  reference: null,
};

/** Returns the cell to play, or null when the scan is complete. A string starts with its open note. */
export function getRequestedPosition(scan: Scan): CellPosition | null {
  const position = scan.chosenPosition ?? findFirstEmptyPosition(scan.map, scan.mode);
  if (position === null || position.stringIndex === scan.reference?.stringIndex) return position;
  return { stringIndex: position.stringIndex, fret: 0 };
}

function recordReading(scan: Scan, position: CellPosition, reading: CellReading): Scan {
  const chosenPosition = scan.chosenPosition?.fret === position.fret ? null : scan.chosenPosition;
  return {
    ...scan,
    ...NO_ATTEMPTS,
    chosenPosition,
    previousPosition: position,
    map: setCell(scan.map, position, reading),
  };
}

/** Returns the reading to record, or null while `reading` needs a confirming pluck. */
function confirmReading(reading: CellReading, previous: CellReading | null): CellReading | null {
  if (reading.cents === null) return previous?.cents === null ? reading : null;

  const previousCents = previous?.cents ?? Infinity;
  if (Math.abs(reading.cents - previousCents) <= CONFIRMATION_TOLERANCE_CENTS)
    return { ...reading, cents: (reading.cents + previousCents) / 2 };
  return getVerdict(reading.cents) === "ok" ? reading : null;
}

function requestConfirmation(scan: Scan, reading: CellReading): Scan {
  const reason = reading.cents === null ? "unconfirmedDead" : "unconfirmed";
  return { ...scan, unconfirmedReading: reading, feedback: { reason } };
}

/** A pitched sound, with its offset from the requested note. */
interface PlayedNote extends PluckPitch {
  offsetCents: number;
  sustainMs: number;
  levelDb: number;
}

function createReading({ offsetCents, sustainMs }: PlayedNote): CellReading {
  return { cents: sustainMs < MIN_SUSTAIN_MS ? null : offsetCents, sustainMs };
}

/** A short wrong note is a finger that leaves the string, or a voice, and is not worth a message. */
function rejectWrongNote(scan: Scan, { offsetCents, sustainMs }: PlayedNote): Scan {
  if (sustainMs < MIN_SUSTAIN_MS) return scan;
  return { ...scan, feedback: { reason: "wrongNote", offsetCents } };
}

function applyOpenNote(scan: Scan, position: CellPosition, note: PlayedNote): Scan {
  const { offsetCents } = note;
  if (Math.abs(offsetCents) > MAX_TUNING_OFFSET_CENTS) return rejectWrongNote(scan, note);
  if (getVerdict(offsetCents) !== "ok")
    return { ...scan, feedback: { reason: "outOfTune", offsetCents } };
  if (note.spreadCents > MAX_REFERENCE_SPREAD_CENTS)
    return { ...scan, feedback: { reason: "unsteady" } };

  const reading = confirmReading(createReading(note), scan.unconfirmedReading);
  if (reading === null) return requestConfirmation(scan, createReading(note));
  const reference = {
    stringIndex: position.stringIndex,
    cents: offsetCents,
    levelDb: note.levelDb,
  };
  return { ...recordReading(scan, position, reading), reference };
}

function applyFrettedNote(scan: Scan, position: CellPosition, note: PlayedNote): Scan {
  const { offsetCents } = note;
  const lowerCells = scan.map[position.stringIndex].cells.slice(0, position.fret);
  const errorSemitones = calculateErrorSemitones(offsetCents, listRingingNotes(lowerCells));
  if (errorSemitones < 0 || errorSemitones > 1) return rejectWrongNote(scan, note);

  const reading = confirmReading(createReading(note), scan.unconfirmedReading);
  if (reading !== null) return recordReading(scan, position, reading);
  // One semitone sharp is a wrong note the first time, and a lifted fret when it is confirmed.
  const next = requestConfirmation(scan, createReading(note));
  return errorSemitones === 1
    ? { ...next, feedback: { reason: "semitoneSharp", offsetCents } }
    : next;
}

/** A fretted pluck without a stable pitch is dead. An open string needs a pitch, as the reference. */
function applyUnpitchedSound(scan: Scan, position: CellPosition, pluck: Pluck): Scan {
  const isFrettedPluck =
    position.fret > 0 &&
    scan.reference !== null &&
    scan.reference.levelDb - pluck.levelDb <= MAX_DEAD_NOTE_ATTENUATION_DB;
  if (!isFrettedPluck) return { ...scan, feedback: { reason: "noPitch" } };

  const reading = { cents: null, sustainMs: pluck.sustainMs };
  return confirmReading(reading, scan.unconfirmedReading) === null
    ? requestConfirmation(scan, reading)
    : recordReading(scan, position, reading);
}

export function applyPluck(scan: Scan, pluck: Pluck, referenceHz: number): Scan {
  const { pitch, sustainMs, levelDb } = pluck;
  const position = getRequestedPosition(scan);
  if (position === null) return scan;
  if (pitch === null) return applyUnpitchedSound(scan, position, pluck);

  const noteHz = calculateNoteHz(getCellMidi(scan.map, position), referenceHz);
  const note = {
    ...pitch,
    sustainMs,
    levelDb,
    offsetCents: calculateCents(pitch.frequencyHz, noteHz),
  };
  if (position.fret === 0 || scan.reference === null) return applyOpenNote(scan, position, note);
  const offsetCents = note.offsetCents - scan.reference.cents;
  return applyFrettedNote(scan, position, { ...note, offsetCents });
}

/** Skips the requested cell, or at an open note the rest of its string. Readings are kept. */
export function skipPosition(scan: Scan): Scan {
  const position = getRequestedPosition(scan);
  if (position === null || scan.chosenPosition !== null) return choosePosition(scan, null);

  const stringPositions = listEmptyPositions(scan.map, scan.mode).filter(
    ({ stringIndex }) => stringIndex === position.stringIndex,
  );
  const map = (position.fret === 0 ? stringPositions : [position]).reduce(
    (previousMap, skippedPosition) => setCell(previousMap, skippedPosition, "skipped"),
    scan.map,
  );
  return { ...scan, ...NO_ATTEMPTS, previousPosition: position, map };
}

/** Requests `chosenPosition` next. Its reading stays until a new one replaces it. */
export function choosePosition(scan: Scan, chosenPosition: CellPosition | null): Scan {
  return { ...scan, ...NO_ATTEMPTS, chosenPosition };
}
