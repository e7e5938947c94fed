import { calculatePitchHz } from "@/lib/music/pitchSystem";
import { createProServices } from "@test/proServices";

import { applyActions } from "../../__tests__/applyActions";
import { updateSettings } from "../../settings/slice";
import {
  selectDisplay,
  selectMakamScale,
  selectPitchSystem,
  selectToleranceCents,
} from "../selectors";
import { setMakam, setTemperament, updateScale } from "../slice";

const C4 = { midi: 60, equalHz: 261.626 };

describe("without Pro, a stored choice falls back to", () => {
  it("equal temperament", async () => {
    const state = await applyActions([setTemperament("just")]);

    expect(calculatePitchHz(C4.midi, selectPitchSystem(state))).toBeCloseTo(C4.equalHz);
  });

  it("no makam", async () => {
    expect(selectMakamScale(await applyActions([setMakam("turkish-rast")]))).toBeNull();
  });

  it("a tolerance of 2 cents", async () => {
    expect(selectToleranceCents(await applyActions([updateScale({ isPrecisionOn: true })]))).toBe(
      2,
    );
  });

  it("the needle", async () => {
    expect(selectDisplay(await applyActions([updateSettings({ display: "led" })]))).toBe("needle");
  });
});

describe("with Pro", () => {
  it("applies the temperament", async () => {
    const state = await applyActions([setTemperament("just")], createProServices());

    expect(calculatePitchHz(C4.midi, selectPitchSystem(state))).toBeCloseTo(264);
  });

  it("leaves makam mode when a temperament is chosen", async () => {
    const actions = [setMakam("turkish-rast"), setTemperament("equal")];

    expect(selectMakamScale(await applyActions(actions, createProServices()))).toBeNull();
  });

  it("starts a newly chosen maqam on its usual tonic", async () => {
    const actions = [
      setMakam("arabic-bayati"),
      updateScale({ maqamShiftSemitones: 5 }),
      setMakam("arabic-rast"),
    ];

    const state = await applyActions(actions, createProServices());

    expect(selectMakamScale(state).makam.tonicStep).toBe(0);
  });
});
