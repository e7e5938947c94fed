import { createTestPluck } from "../../__tests__/createTestPluck";
import { createEmptyMap, setCell } from "../map";
import {
  applyPluck,
  choosePosition,
  getRequestedPosition,
  INITIAL_CURSOR,
  skipPosition,
} from "../scan";

const NEW_SCAN = { ...INITIAL_CURSOR, map: createEmptyMap([45, 50], 22), mode: "full" };
const UNPITCHED_PLUCK = createTestPluck(110, 0, { pitch: null, sustainMs: 0, levelDb: -35 });
const HANDLING_NOISE = { ...UNPITCHED_PLUCK, levelDb: -55 };

function createNote(fret, offsetCents = 0, overrides = {}) {
  return createTestPluck(110, 100 * fret + offsetCents, overrides);
}

function applyPlucks(scan, ...plucks) {
  return plucks.reduce((previous, pluck) => applyPluck(previous, pluck, 440), scan);
}

const AT_FIRST_FRET = applyPlucks(NEW_SCAN, createNote(0));

function getFirstFretCell(scan) {
  return scan.map[0].cells[1];
}

describe("the open string", () => {
  it("is requested again while it is over 5 cents off", () => {
    const scan = applyPlucks(NEW_SCAN, createNote(0, 7), createNote(0, 7));

    expect(getRequestedPosition(scan)).toEqual({ stringIndex: 0, fret: 0 });
    expect(scan.feedback.reason).toBe("outOfTune");
  });

  it("is no reference while its pitch is moving", () => {
    const pluck = createNote(0, 0, { pitch: { frequencyHz: 110, spreadCents: 6 } });

    expect(applyPlucks(NEW_SCAN, pluck).reference).toBeNull();
  });

  it("is requested again while it has no pitch", () => {
    const scan = applyPlucks(NEW_SCAN, UNPITCHED_PLUCK, UNPITCHED_PLUCK);

    expect(scan.map[0].cells[0]).toBe("empty");
  });

  it("is the reference of the fretted notes", () => {
    const scan = applyPlucks(NEW_SCAN, createNote(0, 4), createNote(1, 7));

    expect(getFirstFretCell(scan).cents).toBeCloseTo(3);
  });

  it("is requested again when a scan resumes", () => {
    const scan = { ...applyPlucks(AT_FIRST_FRET, createNote(1)), ...INITIAL_CURSOR };

    expect(getRequestedPosition(scan).fret).toBe(0);
    expect(getRequestedPosition(applyPlucks(scan, createNote(0))).fret).toBe(2);
  });
});

describe.each([
  ["sharp", createNote(1, 9), expect.closeTo(9)],
  ["short", createNote(1, 0, { sustainMs: 399 }), null],
  ["pitchless", UNPITCHED_PLUCK, null],
  ["semitone-sharp", createNote(2), expect.closeTo(100)],
])("a %s note", (_name, pluck, expectedCents) => {
  it("is not recorded after one pluck", () => {
    expect(getFirstFretCell(applyPlucks(AT_FIRST_FRET, pluck))).toBe("empty");
  });

  it("is recorded after a confirming pluck", () => {
    expect(getFirstFretCell(applyPlucks(AT_FIRST_FRET, pluck, pluck)).cents).toEqual(expectedCents);
  });

  it("is not confirmed by handling noise", () => {
    expect(getFirstFretCell(applyPlucks(AT_FIRST_FRET, pluck, HANDLING_NOISE))).toBe("empty");
  });

  it("is replaced by a green second pluck", () => {
    expect(getFirstFretCell(applyPlucks(AT_FIRST_FRET, pluck, createNote(1))).cents).toBeCloseTo(0);
  });
});

it.each([0, 3])("rejects fret %d as a wrong note, however often it is played", (fret) => {
  const scan = applyPlucks(AT_FIRST_FRET, createNote(fret), createNote(fret));

  expect(getFirstFretCell(scan)).toBe("empty");
  expect(scan.feedback.reason).toBe("wrongNote");
});

it("accepts a note over 50 cents flat that continues the trend below it", () => {
  const map = setCell(
    AT_FIRST_FRET.map,
    { stringIndex: 0, fret: 21 },
    { cents: -49, sustainMs: 1100 },
  );
  const scan = choosePosition({ ...AT_FIRST_FRET, map }, { stringIndex: 0, fret: 22 });

  expect(
    applyPlucks(scan, createNote(22, -54), createNote(22, -54)).map[0].cells[22].cents,
  ).toBeCloseTo(-54);
});

it("skips one fretted note", () => {
  expect(getRequestedPosition(skipPosition(AT_FIRST_FRET))).toEqual({ stringIndex: 0, fret: 2 });
});

it("skips the whole string at its open note", () => {
  expect(getRequestedPosition(skipPosition(NEW_SCAN))).toEqual({ stringIndex: 1, fret: 0 });
});

describe("a chosen cell", () => {
  const scan = choosePosition(applyPlucks(AT_FIRST_FRET, createNote(1, 4), createNote(2)), {
    stringIndex: 0,
    fret: 1,
  });

  it("takes a new reading", () => {
    const nextScan = applyPlucks(scan, createNote(1, -2));

    expect(getFirstFretCell(nextScan).cents).toBeCloseTo(-2);
  });

  it("is followed by the first empty cell", () => {
    const nextScan = applyPlucks(scan, createNote(1, -2));

    expect(getRequestedPosition(nextScan).fret).toBe(3);
  });

  it("keeps its reading when it is skipped", () => {
    expect(getFirstFretCell(skipPosition(scan)).cents).toBeCloseTo(4);
  });
});

it("goes from fret 1 to fret 3 in a quick scan", () => {
  expect(
    getRequestedPosition(applyPlucks({ ...AT_FIRST_FRET, mode: "quick" }, createNote(1))).fret,
  ).toBe(3);
});
