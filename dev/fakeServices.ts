import type { Services } from "@/services/services";

import { createFakeAudioInputService, type FakeAudioInputService } from "./audio-input-fake";
import { createFakeClock, type FakeClock } from "./clock-fake";
import { createFakeStorageService, type FakeStorageService } from "./storage-fake";
import { createFakeSystemService, type FakeSystemService } from "./system-fake";

export interface FakeServices extends Services {
  audioInput: FakeAudioInputService;
  clock: FakeClock;
  storage: FakeStorageService;
  system: FakeSystemService;
}

/** The stand-ins that the browser preview and the tests share. */
export function createFakeServices(): FakeServices {
  return {
    audioInput: createFakeAudioInputService(),
    clock: createFakeClock(),
    storage: createFakeStorageService(),
    system: createFakeSystemService(),
  };
}
