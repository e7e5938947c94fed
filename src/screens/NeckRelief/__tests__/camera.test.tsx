import { act, screen } from "@testing-library/react-native";

import { updateSettings } from "@/store/settings/slice";
import { PHONE_TILTS } from "@dev/motion-sensor-fake";
import { createProServices } from "@test/proServices";
import { advanceTime, pressControl } from "@test/renderApp";

import {
  measurePicture,
  measureWithCamera,
  openNeckRelief,
  stepSlider,
  takePicture,
} from "./helpers";

async function openCamera() {
  const app = await openNeckRelief();
  await pressControl("Open the camera");
  return app;
}

describe("measurement", () => {
  it("saves relief and string height to the log", async () => {
    const { services, getLogEntries } = await openNeckRelief();
    services.camera.updateScene({ reliefMm: 0.4, actionMm12: 2.4 });

    await measureWithCamera();
    await pressControl("Save to log");

    expect(getLogEntries()).toMatchObject([
      { reliefMm: 0.4, actionMm12: 2.4, reliefMethod: "camera" },
    ]);
  });

  it("mirrors the markers for a left-handed player", async () => {
    const { services, store } = await openNeckRelief();
    act(() => void store.dispatch(updateSettings({ isLeftHanded: true })));
    services.camera.updateScene({ isNutAtRight: true });

    await pressControl("Open the camera");
    await measurePicture();

    expect(screen.getByText("Picture 2 of 2")).toBeOnTheScreen();
  });

  it("asks for another picture when two disagree", async () => {
    const { services } = await openCamera();
    await measurePicture();

    act(() => services.camera.updateScene({ reliefMm: 0.4 }));
    await measurePicture();

    expect(screen.getByText("One more picture")).toBeOnTheScreen();
  });

  it("says what to change after a dark picture", async () => {
    const { services } = await openCamera();
    act(() => services.camera.updateScene({ backgroundLuma: 40 }));

    await measurePicture();

    expect(screen.getByText("Put something bright behind the neck")).toBeOnTheScreen();
  });

  it("rejects a picture from an upright phone", async () => {
    const { services } = await openCamera();
    act(() => services.motionSensor.tilt.setValue(PHONE_TILTS.upright));

    await measurePicture();

    expect(screen.getByText("Change the phone’s height")).toBeOnTheScreen();
  });

  it("rejects a marker on the wrong fret", async () => {
    await openCamera();
    await takePicture();

    stepSlider("Marker for fret 12", "decrement", 9);
    await pressControl("Measure");

    expect(screen.getByText("Check the markers")).toBeOnTheScreen();
  });

  it("applies a correction of the line at fret 7 to the relief", async () => {
    await openNeckRelief();
    await measureWithCamera();

    await pressControl("Correct the line");
    stepSlider("Line at fret 7", "increment", 2);
    await pressControl("Done");

    expect(screen.getByTestId("relief-value")).toHaveTextContent("0.30 mm");
  });
});

describe("viewfinder", () => {
  it("is in landscape only while it is open", async () => {
    const { services } = await openCamera();
    expect(services.system.state.orientation).toBe("landscape");

    await pressControl("Close");

    expect(services.system.state.orientation).toBe("portrait");
  });

  it("returns to the guide when it is closed during the timer", async () => {
    await openCamera();
    await pressControl("Take the picture");

    await pressControl("Close");
    await advanceTime(3000);

    expect(screen.getByRole("button", { name: "Open the camera" })).toBeOnTheScreen();
  });

  it("cancels the timer in the background", async () => {
    const { setInForeground } = await openCamera();
    await pressControl("Take the picture");

    await setInForeground(false);
    await setInForeground(true);

    expect(screen.getByRole("button", { name: "Take the picture" })).toBeEnabled();
  });

  it("disables the shutter while the phone lies flat", async () => {
    const { services } = await openCamera();

    act(() => services.motionSensor.tilt.setValue(PHONE_TILTS.flat));

    expect(screen.getByRole("button", { name: "Take the picture" })).toBeDisabled();
  });

  it("reports a busy camera", async () => {
    const { services } = await openCamera();

    act(() => services.camera.isBusy.setValue(true));

    expect(screen.getByText("The camera isn’t answering")).toBeOnTheScreen();
  });
});

describe("refused permission", () => {
  async function refusePermission() {
    const services = createProServices();
    Object.assign(services.camera.permission, { status: "undetermined", promptAnswer: "denied" });
    const app = await openNeckRelief({ services });
    await pressControl("Open the camera");
    return app;
  }

  it("disables the camera and keeps the feeler gauge", async () => {
    await refusePermission();

    expect(screen.getByRole("button", { name: "Open the camera" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Type a feeler-gauge value" })).toBeEnabled();
  });

  it("links to the system's settings", async () => {
    const { services } = await refusePermission();

    await pressControl("Open settings");

    expect(services.system.state.openSettingsCount).toBe(1);
  });

  it("links to the system's settings when the request fails", async () => {
    const services = createProServices();
    services.camera.permission.isFailing = true;
    await openNeckRelief({ services });

    await pressControl("Open the camera");

    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  it("enables the camera after a return from the settings", async () => {
    const { services, setInForeground } = await refusePermission();

    await setInForeground(false);
    services.camera.permission.status = "granted";
    await setInForeground(true);

    expect(screen.getByRole("button", { name: "Open the camera" })).toBeEnabled();
  });
});
