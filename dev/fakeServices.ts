import type { Services } from "@/services/services";

import { createFakeAudioInputService, type FakeAudioInputService } from "./audio-input-fake";
import { createFakeBillingService, type FakeBillingService } from "./billing-fake";
import { createFakeCameraService, type FakeCameraService } from "./camera-fake";
import { createFakeClock, type FakeClock } from "./clock-fake";
import {
  createFakeMediaControlsService,
  type FakeMediaControlsService,
} from "./media-controls-fake";
import { createFakeMotionSensorService, type FakeMotionSensorService } from "./motion-sensor-fake";
import { createFakeNotificationService, type FakeNotificationService } from "./notification-fake";
import { createFakePedalService, type FakePedalService } from "./pedal-fake";
import { createFakeScreenReaderService, type FakeScreenReaderService } from "./screen-reader-fake";
import { createFakeStorageService, type FakeStorageService } from "./storage-fake";
import { createFakeSystemService, type FakeSystemService } from "./system-fake";
import {
  createFakeTickSchedulerService,
  type FakeTickSchedulerService,
} from "./tick-scheduler-fake";
import { createFakeTonePlayerService, type FakeTonePlayerService } from "./tone-player-fake";
import { createFakeWidgetService, type FakeWidgetService } from "./widget-fake";

export interface FakeServices extends Services {
  audioInput: FakeAudioInputService;
  billing: FakeBillingService;
  camera: FakeCameraService;
  clock: FakeClock;
  mediaControls: FakeMediaControlsService;
  motionSensor: FakeMotionSensorService;
  notifications: FakeNotificationService;
  pedal: FakePedalService;
  screenReader: FakeScreenReaderService;
  storage: FakeStorageService;
  system: FakeSystemService;
  tickScheduler: FakeTickSchedulerService;
  tonePlayer: FakeTonePlayerService;
  widget: FakeWidgetService;
}

/** The stand-ins that the browser preview and the tests share. */
export function createFakeServices(): FakeServices {
  const clock = createFakeClock();

  return {
    audioInput: createFakeAudioInputService(),
    billing: createFakeBillingService(clock),
    camera: createFakeCameraService(),
    clock,
    mediaControls: createFakeMediaControlsService(),
    motionSensor: createFakeMotionSensorService(),
    notifications: createFakeNotificationService(),
    pedal: createFakePedalService(),
    screenReader: createFakeScreenReaderService(),
    storage: createFakeStorageService(),
    system: createFakeSystemService(),
    tickScheduler: createFakeTickSchedulerService(),
    tonePlayer: createFakeTonePlayerService(),
    widget: createFakeWidgetService(clock),
  };
}
