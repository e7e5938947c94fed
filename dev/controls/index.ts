import { createAppControls } from "./appControls";
import { createAudioInputControls } from "./audioInputControls";
import { createBillingControls } from "./billingControls";
import { createCameraControls } from "./cameraControls";
import type { DevContext, DevControl } from "./DevControl";
import { createGuitarControls } from "./guitarControls";
import { createLargeStateControls } from "./largeStateControls";
import { createMetronomeControls } from "./metronomeControls";
import { createPlayerControls } from "./playerControls";
import { createPracticeControls } from "./practiceControls";
import { createSetlistControls } from "./setlistControls";
import { createStrumControls } from "./strumControls";
import { createToneControls } from "./toneControls";
import { createTuningControls } from "./tuningControls";

export function createDevControls(context: DevContext): DevControl[] {
  return [
    ...createAudioInputControls(context),
    ...createAppControls(context),
    ...createLargeStateControls(context),
    ...createTuningControls(context),
    ...createStrumControls(context),
    ...createBillingControls(context.services.billing),
    ...createGuitarControls(context),
    ...createPlayerControls(context),
    ...createPracticeControls(context),
    ...createMetronomeControls(context),
    ...createToneControls(context),
    ...createCameraControls(context),
    ...createSetlistControls(context),
  ];
}
