import { serializeNote } from "@/lib/music/serializeNote";
import { createProServices } from "@test/proServices";

import { applyActions } from "../../__tests__/applyActions";
import { addCustomTuning, deleteCustomTuning, updateCustomTuning } from "../../customTunings/slice";
import { setCapo, setTransposition, setTuning } from "../operations";
import {
  selectActiveInstrument,
  selectInstrumentTunings,
  selectSoundingNotes,
  selectTuningById,
} from "../selectors";
import { setInstrument } from "../slice";

const CUSTOM_TUNING = {
  id: "custom",
  instrumentId: "guitar",
  name: "Low F",
  notes: ["C2", "F2", "C3", "F3", "Bb3", "D4"],
  courseSizes: [1, 1, 1, 1, 1, 1],
};

function formatTargets(state) {
  return selectSoundingNotes(state).map(serializeNote).join(" ");
}

it("starts on the guitar in standard tuning", async () => {
  expect(formatTargets(await applyActions([]))).toBe("E2 A2 D3 G3 B3 E4");
});

it("does not apply one instrument's capo and transposition to another", async () => {
  const state = await applyActions([setCapo(3), setTransposition(1), setInstrument("ukulele")]);

  expect(formatTargets(state)).toBe("G4 C4 E4 A4");
});

it("restores an instrument's last tuning and capo", async () => {
  const state = await applyActions([
    setTuning("guitar-drop-d"),
    setCapo(2),
    setInstrument("ukulele"),
    setInstrument("guitar"),
  ]);

  expect(formatTargets(state)).toBe("E2 B2 E3 A3 C#4 F#4");
});

it("resets the transposition when the tuning changes", async () => {
  const state = await applyActions([setTransposition(1), setTuning("guitar-open-e")]);

  expect(formatTargets(state)).toBe("E2 B2 E3 G#3 B3 E4");
});

it("lists the four most recent instruments once each", async () => {
  const state = await applyActions(["bass", "oud", "violin", "bass", "ukulele"].map(setInstrument));

  expect(state.tuning.recentInstrumentIds).toEqual(["ukulele", "bass", "violin", "oud"]);
});

it("activates a Pro instrument with Pro", async () => {
  const state = await applyActions([setInstrument("cello")], createProServices());

  expect(selectActiveInstrument(state).id).toBe("cello");
});

it("falls back to the guitar's own tuning without Pro", async () => {
  const state = await applyActions([setTuning("guitar-drop-d"), setInstrument("cello")]);

  expect(formatTargets(state)).toBe("D2 A2 D3 G3 B3 E4");
});

describe("a deleted custom tuning", () => {
  const actions = [
    addCustomTuning(CUSTOM_TUNING),
    setTuning("custom"),
    setTransposition(3),
    deleteCustomTuning("custom"),
  ];

  it("still resolves for the records that refer to it", async () => {
    expect(selectTuningById(await applyActions(actions), "custom")).toMatchObject(CUSTOM_TUNING);
  });

  it("is no longer offered", async () => {
    const tunings = selectInstrumentTunings(await applyActions(actions), "guitar");

    expect(tunings.map(({ id }) => id)).not.toContain("custom");
  });

  it("returns the tuner to the default tuning, untransposed", async () => {
    expect(formatTargets(await applyActions(actions))).toBe("E2 A2 D3 G3 B3 E4");
  });
});

describe("an edited custom tuning", () => {
  it("gives the tuner exactly the saved notes", async () => {
    const notes = ["D2", "F2", "C3", "F3", "Bb3", "E4"];
    const state = await applyActions([
      addCustomTuning(CUSTOM_TUNING),
      setTuning("custom"),
      setTransposition(2),
      updateCustomTuning({ ...CUSTOM_TUNING, notes }),
    ]);

    expect(formatTargets(state)).toBe(notes.join(" "));
  });

  it("cannot change its string count", async () => {
    const actions = [
      addCustomTuning(CUSTOM_TUNING),
      updateCustomTuning({ ...CUSTOM_TUNING, notes: ["E2"] }),
    ];

    await expect(applyActions(actions)).rejects.toThrow("notes.length must stay 6");
  });
});
