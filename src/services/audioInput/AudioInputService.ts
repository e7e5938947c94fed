import type { PermissionRequester } from "../permission";

export interface PcmBuffer {
  samples: Float32Array;
  sampleRate: number;
}

export interface AudioCapture {
  stop: () => Promise<void>;
}

export interface AudioInputService extends PermissionRequester {
  /** Rejects when the input is busy or cannot be opened. */
  startCapture: (onBuffer: (buffer: PcmBuffer) => void) => Promise<AudioCapture>;
}
