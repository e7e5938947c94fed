import { requireOutputLatencyModule } from "../../modules/audio-routing";
import { createDeviceAudioInputService } from "./audioInput/deviceAudioInputService";
import { createAudioSession } from "./audioSession/audioSession";
import { createDeviceBillingService } from "./billing/deviceBillingService";
import { createDeviceCameraService } from "./camera/deviceCameraService";
import { createDeviceClock } from "./clock/Clock";
import { createDeviceMediaControlsService } from "./mediaControls/deviceMediaControlsService";
import { createDeviceMotionSensorService } from "./motionSensor/deviceMotionSensorService";
import { createDeviceNotificationService } from "./notifications/deviceNotificationService";
import { createDevicePedalService } from "./pedal/devicePedalService";
import { createDeviceScreenReaderService } from "./screenReader/deviceScreenReaderService";
import type { Services } from "./services";
import { createDeviceStorageService } from "./storage/deviceStorageService";
import { createDeviceSystemService } from "./system/deviceSystemService";
import { createDeviceTickSchedulerService } from "./tickScheduler/deviceTickSchedulerService";
import { createDeviceTonePlayerService } from "./tonePlayer/deviceTonePlayerService";
import { createDeviceWidgetService } from "./widget/deviceWidgetService";

export function createDeviceServices(): Services {
  const audioSession = createAudioSession();

  return {
    audioInput: createDeviceAudioInputService(audioSession),
    billing: createDeviceBillingService(),
    camera: createDeviceCameraService(),
    clock: createDeviceClock(),
    mediaControls: createDeviceMediaControlsService(),
    motionSensor: createDeviceMotionSensorService(),
    notifications: createDeviceNotificationService(),
    pedal: createDevicePedalService(),
    screenReader: createDeviceScreenReaderService(),
    storage: createDeviceStorageService(),
    system: createDeviceSystemService(),
    tickScheduler: createDeviceTickSchedulerService(audioSession, requireOutputLatencyModule()),
    tonePlayer: createDeviceTonePlayerService(audioSession),
    widget: createDeviceWidgetService(),
  };
}
