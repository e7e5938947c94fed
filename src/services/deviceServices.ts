import { createDeviceAudioInputService } from "./audioInput/deviceAudioInputService";
import { createAudioSession } from "./audioSession/audioSession";
import type { Services } from "./services";
import { createDeviceSystemService } from "./system/deviceSystemService";

export function createDeviceServices(): Services {
  const audioSession = createAudioSession();

  return {
    audioInput: createDeviceAudioInputService(audioSession),
    system: createDeviceSystemService(),
  };
}
