import { expect, type Page } from "@playwright/test";

import { measureReadingsHz } from "../scripts/voices/measurePitch";
import { calculateCents } from "../src/lib/music/cents";
import { calculateMedian } from "../src/lib/statistics";
import { test } from "./preview";

/** Runs in the page. Records the first audio element or buffer source that plays. */
function installRecorder() {
  function recordNode(node: AudioNode) {
    const { context } = node;
    const processor = context.createScriptProcessor(16_384, 1, 1);
    window.recording = { samples: [], sampleRate: context.sampleRate };
    processor.onaudioprocess = ({ inputBuffer }) =>
      window.recording.samples.push(...inputBuffer.getChannelData(0));
    node.connect(processor).connect(context.destination);
  }

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (!window.recording) recordNode(new AudioContext().createMediaElementSource(this));
    return play.call(this);
  };
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function () {
    if (!window.recording) recordNode(this);
    start.call(this);
  };
}

/** Returns at least one second of the recording, from `startS` on. */
async function readRecording(page: Page, startS: number) {
  await page.waitForFunction(
    (endS) => window.recording?.samples.length >= endS * window.recording?.sampleRate,
    startS + 1,
  );
  const { samples, sampleRate } = JSON.parse(
    await page.evaluate(() => JSON.stringify(window.recording)),
  );
  return { samples: new Float32Array(samples).subarray(startS * sampleRate), sampleRate };
}

for (const voiceName of ["Brass", "Guitar"]) {
  test(`${voiceName} goes on in tune after the end of its file`, async ({ page, preview }) => {
    await page.addInitScript(installRecorder);
    await preview.open("/tone-generator", { plan: "yearly" });
    await page.getByRole("radio", { name: voiceName }).click();

    await page.getByRole("button", { name: "G♯4" }).click();

    const frequencyHz = calculateMedian(measureReadingsHz(await readRecording(page, 3)));
    expect(Math.abs(calculateCents(frequencyHz, 415.305))).toBeLessThan(1);
  });
}
