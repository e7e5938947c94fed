import { fireEvent, screen } from "@testing-library/react-native";

import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { openWorkshop } from "@test/openWorkshop";
import { createProServices } from "@test/proServices";
import { advanceTime, pressControl } from "@test/renderApp";
import { typeText } from "@test/typeText";

export async function openNeckRelief({
  guitar = SAMPLE_GUITARS.electric,
  services = createProServices(),
} = {}) {
  const app = await openWorkshop(guitar, services);
  await pressControl(/^Neck relief/);
  return app;
}

export async function takePicture() {
  await pressControl("Take the picture");
  for (const stepMs of [1000, 1000]) await advanceTime(stepMs);
}

export async function measurePicture() {
  await takePicture();
  await pressControl("Measure");
}

export async function measureWithCamera() {
  await pressControl("Open the camera");
  await measurePicture();
  await measurePicture();
}

export async function typeReading(reliefText: string, heightText = "") {
  await pressControl("Type a feeler-gauge value");
  typeText("Gap at fret 7", reliefText);
  typeText("String height at fret 12", heightText);
  await pressControl("Show the result");
}

export function stepSlider(name: string, actionName: "increment" | "decrement", stepCount: number) {
  const slider = screen.getByLabelText(name);
  for (let step = 0; step < stepCount; step += 1)
    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });
}
