import { getSampleName, type VoiceId, VOICES } from "@/data/voices";
import type { Observable } from "@/lib/observable";
import { calculatePlaybackRate, findNearestSampleMidi, type Tone } from "@/lib/tones/voice";

import { createFader } from "./fader";
import type { SamplePlayer, TonePlayerService } from "./TonePlayerService";

export interface Sound {
  voiceId: VoiceId;
  tones: Tone[];
  /** A slider's position, from 0 to 1. */
  volume: number;
  /** Plays a decaying voice once, with this time between tones, instead of repeating it. */
  strumIntervalMs?: number;
}

/** The players of one sound, a player per tone. */
export interface PlayerGroup {
  /** Only a strum ends by itself and calls `onEnded`. */
  start: (onEnded: () => void) => void;
  /** Applies the frequencies and volume of `sound`, whose voice and notes must be the group's. */
  updateSound: (sound: Sound) => void;
  /** Fades out, and releases the players. */
  stop: () => Promise<void>;
}

/** Returns null, and holds no player, when any sample fails to load. */
export async function loadPlayers(
  service: TonePlayerService,
  { voiceId, tones }: Sound,
): Promise<SamplePlayer[] | null> {
  const results = await Promise.all(
    tones.map(({ midi }) =>
      service
        .loadSample(getSampleName(voiceId, findNearestSampleMidi(VOICES[voiceId], midi)))
        .catch(() => null),
    ),
  );
  const players = results.filter((player) => player !== null);
  if (players.length === tones.length) return players;
  players.forEach((player) => player.release());
  return null;
}

export function createPlayerGroup(
  players: SamplePlayer[],
  initialSound: Sound,
  isInForeground: Observable<boolean>,
): PlayerGroup {
  const voice = VOICES[initialSound.voiceId];
  // A decaying sample has its own attack, which a fade would blunt.
  const fader = createFader(voice.isSustained ? 0 : 1, isInForeground, applyGain);
  let sound = initialSound;
  let strumTimers: ReturnType<typeof setTimeout>[] = [];

  /** The square makes the slider's steps sound even. The gains add up to at most 1, so nothing clips. */
  function applyGain(): void {
    const gain = (fader.getLevel() * sound.volume ** 2) / players.length;
    players.forEach((player) => player.setGain(gain));
  }

  function updateSound(nextSound: Sound): void {
    sound = nextSound;
    players.forEach((player, index) =>
      player.setRate(calculatePlaybackRate(voice, sound.tones[index])),
    );
    applyGain();
  }

  /** Returns a function that calls `onAllEnded` once every player has called it. */
  function createEndCounter(onAllEnded: () => void): () => void {
    let remainingCount = players.length;
    return () => {
      remainingCount--;
      if (remainingCount === 0) onAllEnded();
    };
  }

  /** Looping players would drift apart, since their rates differ. */
  function playRepeatedly(): void {
    const countEnd = createEndCounter(playRepeatedly);
    players.forEach((player) => player.playOnce(countEnd));
  }

  function playStrum(intervalMs: number, onEnded: () => void): void {
    const countEnd = createEndCounter(onEnded);
    strumTimers = players.map((player, index) =>
      setTimeout(() => player.playOnce(countEnd), index * intervalMs),
    );
  }

  function playLoops(): void {
    players.forEach((player) => player.playLoop());
    void fader.fadeTo(1);
  }

  return {
    updateSound,
    start(onEnded) {
      updateSound(sound);
      if (voice.isSustained) playLoops();
      else if (sound.strumIntervalMs === undefined) playRepeatedly();
      else playStrum(sound.strumIntervalMs, onEnded);
    },
    async stop() {
      strumTimers.forEach((timer) => clearTimeout(timer));
      await fader.fadeTo(0);
      players.forEach((player) => player.release());
    },
  };
}
