import { parseFrequencies } from "@dev/audio/strums";

import { createTunings, NOTES_BY_TUNING } from "../../pitch/strum/__tests__/helpers";
import {
  advanceRecognitionState,
  getRecognizedTuningId,
  INITIAL_RECOGNITION_STATE,
} from "../recognitionState";

function createSilence(durationMs) {
  return { strum: null, pluckHz: null, durationMs };
}

/** One pluck, during which the peg turns through `notes`. */
function createPegTurn(notes) {
  const frames = parseFrequencies(notes).map((pluckHz) => ({ ...createSilence(300), pluckHz }));
  return [createSilence(400), ...frames];
}

function createPlucks(notes, offsetsCents = []) {
  return parseFrequencies(notes, offsetsCents).flatMap((pluckHz) => [
    createSilence(400),
    { ...createSilence(300), pluckHz },
  ]);
}

function createStrumFrame(recognizedTuningId) {
  return { ...createSilence(760), strum: { stringsHz: [], recognizedTuningId, ageMs: 760 } };
}

function recognizeFrames(frames, { currentNotes = NOTES_BY_TUNING.standard, waitMs = 2000 } = {}) {
  const tunings = createTunings(currentNotes);
  return getRecognizedTuningId(
    [...frames.flat(), createSilence(waitMs)].reduce(
      (state, frame) => advanceRecognitionState(state, frame, tunings),
      INITIAL_RECOGNITION_STATE,
    ),
  );
}

describe("from a strum", () => {
  it.each([
    [1239, null],
    [1240, "dropD"],
  ])("%d ms after a result at 760 ms, returns %s", (waitMs, expectedId) => {
    expect(recognizeFrames([createStrumFrame("dropD")], { waitMs })).toBe(expectedId);
  });

  it("drops a tuning that the refined analysis does not confirm", () => {
    expect(recognizeFrames([createStrumFrame("dropD"), createStrumFrame(null)])).toBeNull();
  });
});

describe("from single plucks", () => {
  it.each(["dropD", "dadgad", "openE", "halfStepDown"])("recognizes %s", (id) => {
    expect(recognizeFrames(createPlucks(NOTES_BY_TUNING[id]))).toBe(id);
  });

  it("accepts the strings in any order, and repeated", () => {
    expect(recognizeFrames(createPlucks("E4 E4 B3 D2 G3 D3 D2 A2"))).toBe("dropD");
  });

  it("waits 2 s after the last string", () => {
    expect(recognizeFrames(createPlucks(NOTES_BY_TUNING.dropD), { waitMs: 1999 })).toBeNull();
  });

  it("needs every string", () => {
    expect(recognizeFrames(createPlucks("D2 A2 D3 G3 B3"))).toBeNull();
  });

  it.each([
    [29, "dropD"],
    [31, null],
  ])("with one string %d cents off, returns %s", (cents, expectedId) => {
    expect(recognizeFrames(createPlucks(NOTES_BY_TUNING.dropD, [cents]))).toBe(expectedId);
  });

  it("never recognizes the current tuning", () => {
    expect(recognizeFrames(createPlucks(NOTES_BY_TUNING.standard))).toBeNull();
  });

  it("discards a string that has been retuned since", () => {
    expect(recognizeFrames(createPlucks("D2 E2 A2 D3 G3 B3 E4"))).toBeNull();
  });

  it("discards a pluck after 30 s", () => {
    const frames = [createPlucks("D2"), createSilence(30_000), createPlucks("A2 D3 G3 B3 E4")];

    expect(recognizeFrames(frames)).toBeNull();
  });

  it("ignores a note that a turning peg reaches", () => {
    expect(recognizeFrames([createPlucks("A2 D3 G3 B3 E4"), createPegTurn("E2 D2")])).toBeNull();
  });

  it("recognizes the tuning that a player has retuned to and then checked", () => {
    const frames = [createPegTurn("E2 D2"), createPlucks(NOTES_BY_TUNING.dropD)];

    expect(recognizeFrames(frames)).toBe("dropD");
  });

  it("ignores Drop D on the way from Standard to a selected DADGAD", () => {
    const frames = [createPegTurn("E2 D2"), createPlucks(NOTES_BY_TUNING.dropD)];

    expect(recognizeFrames(frames, { currentNotes: NOTES_BY_TUNING.dadgad })).toBeNull();
  });
});
