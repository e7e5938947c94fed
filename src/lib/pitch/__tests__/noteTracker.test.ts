import { createNoteTracker } from "../noteTracker";
import { createPeaks, RESOLUTION_HZ } from "./helpers";

function startNote(peaks = createPeaks([110, 220, 330])) {
  const tracker = createNoteTracker();
  tracker.registerOnset(1000);
  tracker.processPeaks(peaks, RESOLUTION_HZ, 1200);
  return tracker;
}

it("measures noteAgeMs from the onset", () => {
  expect(startNote().getReading(1210).noteAgeMs).toBe(210);
});

it("starts no note from peaks near the noise floor", () => {
  expect(startNote(createPeaks([110, 220, 330], { snr: 8 })).getReading(1200)).toBeNull();
});

it("keeps the reading through one frame without partials", () => {
  const tracker = startNote();
  tracker.processPeaks([], RESOLUTION_HZ, 1224);
  expect(tracker.getReading(1224)).not.toBeNull();
});

it("ends the note after the release timeout", () => {
  const tracker = startNote();
  tracker.processPeaks([], RESOLUTION_HZ, 1300);
  expect(tracker.getReading(1300)).toBeNull();
});

it("holds the reading while a new attack is identified", () => {
  const tracker = startNote();
  tracker.registerOnset(1210);
  tracker.processPeaks([], RESOLUTION_HZ, 1300);
  expect(tracker.getReading(1300)).not.toBeNull();
});
