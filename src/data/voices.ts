import type { Voice } from "@/lib/tones/voice";

/** The voices of the tone generator and the drone, in the picker's order. */
export const TOOL_VOICE_IDS = ["piano", "guitar", "violin", "flute", "brass", "organ"] as const;

/** The ukulele only plays chords. */
export const VOICE_IDS = [...TOOL_VOICE_IDS, "ukulele"] as const;

export type ToolVoiceId = (typeof TOOL_VOICE_IDS)[number];

export type VoiceId = (typeof VOICE_IDS)[number];

/** Every note is within four semitones of a sample. Recordings of unsteady pitch are left out. */
export const VOICES: Record<VoiceId, Voice> = {
  piano: {
    isSustained: false,
    range: { lowestMidi: 36, highestMidi: 83 },
    sampleMidis: [38, 43, 47, 52, 57, 60, 64, 69, 72, 76, 80],
  },
  guitar: {
    isSustained: false,
    range: { lowestMidi: 36, highestMidi: 88 },
    sampleMidis: [38, 42, 46, 50, 54, 58, 62, 66, 70, 74, 78, 82, 86],
  },
  violin: {
    isSustained: true,
    range: { lowestMidi: 55, highestMidi: 88 },
    sampleMidis: [56, 62, 68, 74, 77, 80, 89],
  },
  flute: {
    isSustained: true,
    range: { lowestMidi: 60, highestMidi: 93 },
    sampleMidis: [61, 67, 71, 74, 78, 84, 90],
  },
  brass: {
    isSustained: true,
    range: { lowestMidi: 40, highestMidi: 82 },
    sampleMidis: [43, 48, 53, 58, 60, 64, 67, 72, 79],
  },
  organ: {
    isSustained: true,
    range: { lowestMidi: 36, highestMidi: 95 },
    sampleMidis: [39, 45, 51, 57, 63, 66, 72, 75, 81, 84, 93],
  },
  ukulele: {
    isSustained: false,
    range: { lowestMidi: 60, highestMidi: 84 },
    sampleMidis: [62, 67, 72, 77, 82],
  },
};

/** Returns the name of a sample's WAV file, without the extension. */
export function getSampleName(voiceId: VoiceId, sampleMidi: number): string {
  return `${voiceId}-${sampleMidi}`;
}
