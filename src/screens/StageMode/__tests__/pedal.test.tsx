import { act, screen } from "@testing-library/react-native";

import { Overlay } from "@/components/ui/Overlay";
import { learnKey } from "@/store/pedal/slice";
import { setCurrentIndex } from "@/store/setlists/operations";
import { advanceTime, pressControl } from "@test/renderApp";

import { getSongTitle, openStage, pressPedal } from "./helpers";

it.each([
  ["ArrowDown", "ArrowUp"],
  ["ArrowRight", "ArrowLeft"],
  ["PageDown", "PageUp"],
])("steps forward with %s and back with %s", async (nextKey, previousKey) => {
  const { services } = await openStage();

  for (const key of [nextKey, nextKey, previousKey]) await pressPedal(services, key);

  expect(getSongTitle()).toBe("Scarborough Fair");
});

it("takes one step for a key that repeats ten times", async () => {
  const { services } = await openStage();

  await pressPedal(services);
  for (let count = 0; count < 10; count++)
    act(() => void services.pedal.emitKeyDown({ key: "PageDown", isRepeat: true }));

  expect(getSongTitle()).toBe("Scarborough Fair");
});

it.each([
  [0, "PageUp"],
  [11, "PageDown"],
])("stays at index %d on %s", async (index, key) => {
  const { services } = await openStage(setCurrentIndex("friday", index));

  await pressPedal(services, key);

  expect(screen.getByText(`· ${index + 1} of 12`)).toBeOnTheScreen();
});

it("works while the microphone is denied", async () => {
  const { services, setInForeground } = await openStage();
  await setInForeground(false);
  services.audioInput.permission.status = "denied";
  await setInForeground(true);

  await pressPedal(services);

  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  expect(getSongTitle()).toBe("Scarborough Fair");
});

it("stops listening when Stage Mode closes", async () => {
  const { services } = await openStage();

  await pressControl("Leave Stage Mode");

  expect(services.pedal.emitKeyDown({ key: "PageDown", isRepeat: false })).toBe(false);
});

describe("the pedal sheet", () => {
  it("shows the last key instead of taking a step", async () => {
    const { services, store } = await openStage();
    await pressControl("Pedal");

    await pressPedal(services);

    expect(screen.getByText("Last key: Page Down")).toBeOnTheScreen();
    expect(store.getState().setlists.friday.currentIndex).toBe(0);
  });

  it("opens no native window, which would take the keys", async () => {
    await openStage();

    await pressControl("Pedal");

    expect(screen.UNSAFE_queryAllByType(Overlay)).toHaveLength(0);
  });

  it("learns a key that still works after a restart", async () => {
    const app = await openStage();
    await pressControl("Pedal");
    await pressPedal(app.services, "Space");
    await pressControl("Next song");
    await advanceTime(300);

    const { services } = await app.relaunchApp();
    await pressControl("Setlists", "tab");
    await pressControl("Play Friday set");
    await pressPedal(services, "Space");

    expect(getSongTitle()).toBe("Scarborough Fair");
  });

  it("clears learned keys", async () => {
    const { services } = await openStage(learnKey({ key: "Space", action: "next" }));
    await pressControl("Pedal");

    await pressControl("Forget learned keys");
    await pressControl("Close");
    await pressPedal(services, "Space");

    expect(getSongTitle()).toBe("The Water Is Wide");
  });
});
