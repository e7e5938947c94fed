import { act, fireEvent, screen } from "@testing-library/react-native";

import { LedDisplay } from "@/components/tuner/LedDisplay";
import { selectIsPro } from "@/store/entitlement/selectors";
import { updateSettings } from "@/store/settings/slice";
import { FAKE_INPUTS } from "@dev/audio-input-fake";
import { openSetlists } from "@test/openSetlists";
import { advanceTime, pressControl } from "@test/renderApp";

import { getSongTitle, openStage, pressPedal } from "./helpers";

it("mutes reminders only while it is open", async () => {
  const { services } = await openStage();
  expect(services.notifications.state.isMuted).toBe(true);

  await pressControl("Leave Stage Mode");

  expect(services.notifications.state.isMuted).toBe(false);
});

it("dismisses a toast from the previous screen", async () => {
  await openSetlists();
  fireEvent(screen.getByRole("button", { name: /^Open mic/ }), "longPress");
  await pressControl("Delete");
  expect(screen.getByText("Deleted Open mic")).toBeOnTheScreen();

  await pressControl("Play Friday set");

  expect(screen.queryByText("Deleted Open mic")).toBeNull();
});

describe("a lapse of Pro", () => {
  it("does not stop the set", async () => {
    const { services } = await openStage();

    await act(async () => services.billing.setPlan(null));
    await pressPedal(services);

    expect(getSongTitle()).toBe("Scarborough Fair");
  });

  it("does not change the display", async () => {
    const { services } = await openStage(updateSettings({ display: "led" }));

    await act(async () => services.billing.setPlan(null));

    expect(screen.getByTestId("stage").findAllByType(LedDisplay)).toHaveLength(1);
  });

  it("takes effect when Stage Mode closes", async () => {
    const { services, store } = await openStage();
    await act(async () => services.billing.setPlan(null));

    await pressControl("Leave Stage Mode");

    expect(selectIsPro(store.getState())).toBe(false);
  });
});

it("ends the tour on a pedal press", async () => {
  const { services, enableTours } = await openStage();
  await enableTours();
  expect(screen.getByText("Set for this song")).toBeOnTheScreen();

  await pressPedal(services);

  expect(screen.queryByText("Set for this song")).toBeNull();
});

describe("an unplugged interface", () => {
  async function unplugInterface() {
    const { services } = await openStage();
    services.audioInput.connectInput(FAKE_INPUTS.usb);
    await advanceTime(500);
    services.audioInput.disconnectInput(FAKE_INPUTS.usb);
    await advanceTime(500);
    return services;
  }

  it("shows a warning instead of the toast", async () => {
    await unplugInterface();

    expect(screen.getAllByText(/unplugged/)).toHaveLength(1);
  });

  it("keeps its warning through the next song", async () => {
    const services = await unplugInterface();

    await pressPedal(services);
    await advanceTime(8000);

    expect(screen.getByRole("alert")).toHaveTextContent(/Cable unplugged/);
  });

  it("clears its warning when it is plugged in again", async () => {
    const { audioInput } = await unplugInterface();

    audioInput.connectInput(FAKE_INPUTS.usb);
    await advanceTime(500);

    expect(screen.queryByRole("alert")).toBeNull();
  });
});
