import type { ToneTool } from "@/types/toneTools";

import type { AudioInputService } from "./audioInput/AudioInputService";
import { createMicrophone, type Microphone } from "./audioInput/microphone";
import type { BillingService } from "./billing/BillingService";
import type { CameraService } from "./camera/CameraService";
import type { Clock } from "./clock/Clock";
import type { MediaControlsService } from "./mediaControls/MediaControlsService";
import type { MotionSensorService } from "./motionSensor/MotionSensorService";
import type { NotificationService } from "./notifications/NotificationService";
import type { PedalService } from "./pedal/PedalService";
import type { ScreenReaderService } from "./screenReader/ScreenReaderService";
import type { StorageService } from "./storage/StorageService";
import type { SystemService } from "./system/SystemService";
import { createMetronome, type Metronome } from "./tickScheduler/metronome";
import type { TickSchedulerService } from "./tickScheduler/TickSchedulerService";
import type { Sound } from "./tonePlayer/playerGroup";
import { createSampler, type Sampler } from "./tonePlayer/sampler";
import type { TonePlayerService } from "./tonePlayer/TonePlayerService";
import type { WidgetService } from "./widget/WidgetService";

/** What an entry point hands to `registerApp`: device adapters or their stand-ins. */
export interface Services {
  audioInput: AudioInputService;
  billing: BillingService;
  camera: CameraService;
  clock: Clock;
  mediaControls: MediaControlsService;
  motionSensor: MotionSensorService;
  notifications: NotificationService;
  pedal: PedalService;
  screenReader: ScreenReaderService;
  storage: StorageService;
  system: SystemService;
  tickScheduler: TickSchedulerService;
  tonePlayer: TonePlayerService;
  widget: WidgetService;
}

/** `Services`, and the app's own long-lived controllers on top of them. */
export interface AppServices extends Services {
  chordSampler: Sampler;
  metronome: Metronome;
  microphone: Microphone;
  /** Shared by the tone generator and the drone, so starting one stops the other. */
  toneSampler: Sampler<Sound & { tool: ToneTool }>;
}

export function createAppServices(services: Services): AppServices {
  return {
    ...services,
    chordSampler: createSampler("previews", services),
    metronome: createMetronome(services.tickScheduler, services.mediaControls),
    microphone: createMicrophone(services.audioInput, services.system.isInForeground),
    toneSampler: createSampler("tones", services),
  };
}
