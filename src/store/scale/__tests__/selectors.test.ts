import { calculatePitchHz } from "@/lib/music/pitchSystem";
import { launchStore } from "@test/launchStore";
import { createProServices } from "@test/proServices";

import { updateSettings } from "../../settings/slice";
import {
  selectDisplay,
  selectMakamScale,
  selectPitchSystem,
  selectToleranceCents,
} from "../selectors";
import { setMakam, setTemperament, updateScale } from "../slice";

const C4 = { midi: 60, equalHz: 261.626 };

async function reduceActions(actions, services) {
  const { store } = await launchStore(services);
  await jest.advanceTimersByTimeAsync(1000);
  actions.forEach((action) => store.dispatch(action));
  return store.getState();
}

describe("without Pro, a stored choice falls back to", () => {
  it("equal temperament", async () => {
    const state = await reduceActions([setTemperament("just")]);

    expect(calculatePitchHz(C4.midi, selectPitchSystem(state))).toBeCloseTo(C4.equalHz);
  });

  it("no makam", async () => {
    expect(selectMakamScale(await reduceActions([setMakam("turkish-rast")]))).toBeNull();
  });

  it("a tolerance of 2 cents", async () => {
    expect(selectToleranceCents(await reduceActions([updateScale({ isPrecisionOn: true })]))).toBe(
      2,
    );
  });

  it("the needle", async () => {
    expect(selectDisplay(await reduceActions([updateSettings({ display: "led" })]))).toBe("needle");
  });
});

describe("with Pro", () => {
  it("applies the temperament", async () => {
    const state = await reduceActions([setTemperament("just")], createProServices());

    expect(calculatePitchHz(C4.midi, selectPitchSystem(state))).toBeCloseTo(264);
  });

  it("leaves makam mode when a temperament is chosen", async () => {
    const actions = [setMakam("turkish-rast"), setTemperament("equal")];

    expect(selectMakamScale(await reduceActions(actions, createProServices()))).toBeNull();
  });

  it("starts a newly chosen maqam on its usual tonic", async () => {
    const actions = [
      setMakam("arabic-bayati"),
      updateScale({ maqamShiftSemitones: 5 }),
      setMakam("arabic-rast"),
    ];

    const state = await reduceActions(actions, createProServices());

    expect(selectMakamScale(state).makam.tonicStep).toBe(0);
  });
});
