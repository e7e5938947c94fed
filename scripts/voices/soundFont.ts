import { OggVorbisDecoder } from "@wasm-audio-decoders/ogg-vorbis";

import { createRange } from "@/lib/math";

import type { Signal } from "./signal";

export interface Recording extends Signal {
  /** Frame indexes into `samples`. */
  loopStart: number;
  loopEnd: number;
}

const CHUNK_HEADER_SIZE = 8;
const LIST_HEADER_SIZE = 12;
const SAMPLE_HEADER_SIZE = 46;

/** Byte offsets within a `shdr` record, which begins with the sample's name. */
const FIELD_OFFSETS = {
  oggStart: 20,
  oggEnd: 24,
  loopStart: 28,
  loopEnd: 32,
  sampleRate: 36,
  rootMidi: 40,
};

/** Unlike other RIFF files, SoundFont 3 does not pad a chunk to an even size. */
function findChunk(soundFont: Buffer, chunkId: string): Buffer {
  let offset = LIST_HEADER_SIZE;
  while (offset < soundFont.length) {
    const id = soundFont.toString("latin1", offset, offset + 4);
    const end = offset + CHUNK_HEADER_SIZE + soundFont.readUInt32LE(offset + 4);
    if (id === chunkId) return soundFont.subarray(offset + CHUNK_HEADER_SIZE, end);
    offset = id === "LIST" ? offset + LIST_HEADER_SIZE : end;
  }
  throw new Error(`soundFont has no chunk "${chunkId}"`);
}

/** Selects by `rootMidi`, because the notes in the samples' names are wrong. */
export async function decodeRecording(
  soundFont: Buffer,
  namePattern: RegExp,
  rootMidi: number,
): Promise<Recording> {
  const headers = findChunk(soundFont, "shdr");
  const header = createRange(0, headers.length / SAMPLE_HEADER_SIZE)
    .map((index) => headers.subarray(index * SAMPLE_HEADER_SIZE))
    .find(
      (record) =>
        record[FIELD_OFFSETS.rootMidi] === rootMidi &&
        namePattern.test(record.toString("latin1", 0, FIELD_OFFSETS.oggStart)),
    );
  if (!header) throw new Error(`No sample matches ${namePattern} with rootMidi ${rootMidi}`);

  const oggData = findChunk(soundFont, "smpl").subarray(
    header.readUInt32LE(FIELD_OFFSETS.oggStart),
    header.readUInt32LE(FIELD_OFFSETS.oggEnd),
  );
  const decoder = new OggVorbisDecoder();
  await decoder.ready;
  const { channelData } = await decoder.decodeFile(oggData);
  decoder.free();

  return {
    samples: channelData[0],
    sampleRate: header.readUInt32LE(FIELD_OFFSETS.sampleRate),
    loopStart: header.readUInt32LE(FIELD_OFFSETS.loopStart),
    loopEnd: header.readUInt32LE(FIELD_OFFSETS.loopEnd),
  };
}
