import { createRange } from "@/lib/math";

interface Sine {
  startX: number;
  endX: number;
  centerY: number;
  amplitude: number;
  cycleCount: number;
}

const SEGMENT_COUNT = 160;

/** Returns the SVG path of a sine wave that fades in and out at its ends. */
export function createSinePath({ startX, endX, centerY, amplitude, cycleCount }: Sine): string {
  const points = createRange(0, SEGMENT_COUNT + 1).map((index) => {
    const ratio = index / SEGMENT_COUNT;
    const envelope = amplitude * Math.sin(Math.PI * ratio);
    const y = centerY - envelope * Math.sin(2 * Math.PI * cycleCount * ratio);
    return `${(startX + ratio * (endX - startX)).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join("L")}`;
}
