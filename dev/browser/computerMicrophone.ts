import type { AudioCapture, PcmBuffer } from "@/services/audioInput/AudioInputService";

/** Posts the input in buffers of 1024 samples, as the phone's recorder does. */
const WORKLET_SOURCE = `
registerProcessor("pcm-forwarder", class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= 1024) this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    return true;
  }
});`;

export async function startComputerMicrophone(
  onBuffer: (buffer: PcmBuffer) => void,
): Promise<AudioCapture> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const context = new AudioContext();
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
  );
  const forwarder = new AudioWorkletNode(context, "pcm-forwarder", { numberOfOutputs: 0 });
  forwarder.port.onmessage = (event: MessageEvent<Float32Array>) =>
    onBuffer({ samples: event.data, sampleRate: context.sampleRate });
  context.createMediaStreamSource(stream).connect(forwarder);

  return {
    async stop() {
      stream.getTracks().forEach((track) => track.stop());
      await context.close();
    },
  };
}
