import type { Services } from "@/services/services";

import { createFakeAudioInputService, type FakeAudioInputService } from "./audio-input-fake";
import { createFakeBillingService, type FakeBillingService } from "./billing-fake";
import { createFakeClock, type FakeClock } from "./clock-fake";
import { createFakeStorageService, type FakeStorageService } from "./storage-fake";
import { createFakeSystemService, type FakeSystemService } from "./system-fake";

export interface FakeServices extends Services {
  audioInput: FakeAudioInputService;
  billing: FakeBillingService;
  clock: FakeClock;
  storage: FakeStorageService;
  system: FakeSystemService;
}

/** The stand-ins that the browser preview and the tests share. */
export function createFakeServices(): FakeServices {
  const clock = createFakeClock();

  return {
    audioInput: createFakeAudioInputService(),
    billing: createFakeBillingService(clock),
    clock,
    storage: createFakeStorageService(),
    system: createFakeSystemService(),
  };
}
