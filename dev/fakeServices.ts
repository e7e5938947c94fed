import type { Services } from "@/services/services";

import { createFakeAudioInputService, type FakeAudioInputService } from "./audio-input-fake";
import { createFakeSystemService, type FakeSystemService } from "./system-fake";

export interface FakeServices extends Services {
  audioInput: FakeAudioInputService;
  system: FakeSystemService;
}

/** The stand-ins that the browser preview and the tests share. */
export function createFakeServices(): FakeServices {
  return {
    audioInput: createFakeAudioInputService(),
    system: createFakeSystemService(),
  };
}
