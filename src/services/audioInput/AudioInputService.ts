import type { PermissionRequester } from "../permission";
import type { InputDevice } from "./inputDevice";

export interface PcmBuffer {
  samples: Float32Array;
  sampleRate: number;
}

export interface MultichannelBuffer {
  channels: Float32Array[];
  sampleRate: number;
}

export interface CaptureCallbacks {
  /**
   * Called once, with the connected inputs other than `PHONE_MIC`, and returns the one to capture.
   * It is a callback because iOS lists inputs only after the recording session has begun.
   */
  selectInput: (externalInputs: InputDevice[]) => InputDevice;
  onBuffer: (buffer: MultichannelBuffer) => void;
  /** A device was connected or removed. The capture's input and format are no longer reliable. */
  onDeviceChange: () => void;
}

export interface AudioCapture {
  stop: () => Promise<void>;
}

export interface AudioInputService extends PermissionRequester {
  /** Rejects when the input is busy or cannot be opened. */
  startCapture: (callbacks: CaptureCallbacks) => Promise<AudioCapture>;
}
