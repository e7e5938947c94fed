import { createObservable, type Observable } from "@/lib/observable";

import type { PlaybackClient } from "../audioSession/audioSession";
import type { MediaControlsService } from "../mediaControls/MediaControlsService";
import { createOperationQueue } from "../operationQueue";
import type { SystemService } from "../system/SystemService";
import { createPlayerGroup, loadPlayers, type PlayerGroup, type Sound } from "./playerGroup";
import type { TonePlayerService } from "./TonePlayerService";

/** `superseded` means that a later request arrived before the sound began. */
export type PlayResult = "started" | "superseded" | "sampleMissing" | "outputUnavailable";

/** Plays one sound at a time. */
export interface Sampler<Request extends Sound = Sound> {
  /** The sound that is playing or loading. Null while stopped. */
  sound: Observable<Request | null>;
  /** Starts `sound` from its attack, in place of the current one. A failure stops the sampler. */
  play: (sound: Request) => Promise<PlayResult>;
  /** Changes frequencies and volume without a restart. Ignores a sound of another voice or notes. */
  updateSound: (sound: Request) => void;
  stop: () => void;
}

interface SamplerServices {
  mediaControls: MediaControlsService;
  system: SystemService;
  tonePlayer: TonePlayerService;
}

function getNotesKey({ voiceId, tones }: Sound): string {
  return [voiceId, ...tones.map((tone) => tone.midi)].join();
}

export function createSampler<Request extends Sound>(
  client: PlaybackClient,
  { mediaControls, system, tonePlayer }: SamplerServices,
): Sampler<Request> {
  const currentSound = createObservable<Request | null>(null);
  const enqueueOperation = createOperationQueue();
  /** The players of `currentSound`. Null while they load. */
  let group: PlayerGroup | null = null;
  let fadeOut = Promise.resolve();
  let latestRequestId = 0;

  function replaceSound(sound: Request | null): void {
    latestRequestId++;
    if (group) fadeOut = group.stop();
    group = null;
    currentSound.setValue(sound);
  }

  function stop(): void {
    replaceSound(null);
    void enqueueOperation(async () => {
      await fadeOut;
      if (currentSound.getValue() === null) await tonePlayer.endPlayback(client);
    });
  }

  async function startGroup(sound: Request, requestId: number): Promise<PlayResult> {
    await enqueueOperation(() => tonePlayer.beginPlayback(client));
    // The previous sound fades while this one loads. An overlap of the two could clip.
    const [players] = await Promise.all([loadPlayers(tonePlayer, sound), fadeOut]);
    const latestSound = currentSound.getValue();
    if (requestId !== latestRequestId || latestSound === null) {
      players?.forEach((player) => player.release());
      return "superseded";
    }
    if (players === null) return "sampleMissing";

    group = createPlayerGroup(players, latestSound, system.isInForeground);
    group.start(() => {
      if (requestId === latestRequestId) stop();
    });
    return "started";
  }

  mediaControls.subscribeToStopRequests(stop);

  return {
    sound: currentSound,
    stop,

    async play(sound) {
      replaceSound(sound);
      const requestId = latestRequestId;
      const result = await startGroup(sound, requestId).catch(() => "outputUnavailable" as const);
      if (result !== "started" && requestId === latestRequestId) stop();
      return result;
    },

    updateSound(sound) {
      const previousSound = currentSound.getValue();
      if (previousSound === null || getNotesKey(sound) !== getNotesKey(previousSound)) return;
      currentSound.setValue(sound);
      group?.updateSound(sound);
    },
  };
}
