import { createRange } from "@/lib/math";
import type { LumaImage } from "@/lib/neck";

const INFO_HEADER_SIZE = 40;
const PIXEL_OFFSET = 14 + INFO_HEADER_SIZE + 4 * 256;
/** Two 16-bit fields: 1 plane, and 8 bits per pixel. */
const PIXEL_FORMAT = 0x0008_0001;

/** Babel compiles a spread into an iteration, which is many times slower. */
function decodeBytes(bytes: Uint8Array): string {
  return Reflect.apply(String.fromCharCode, null, bytes);
}

/** Returns `image` as the data URI of a grayscale BMP, whose rows are padded to 4 bytes. */
export function encodeBitmapDataUri({ pixels, width, height }: LumaImage): string {
  const rowSize = 4 * Math.ceil(width / 4);
  const fileHeader = [PIXEL_OFFSET + rowSize * height, 0, PIXEL_OFFSET];
  // A negative height stores the top row first.
  const infoHeader = [INFO_HEADER_SIZE, width, -height, PIXEL_FORMAT, 0, 0, 0, 0, 0, 0];
  const palette = createRange(0, 256).map((luma) => luma * 0x010101);
  const headerBytes = new Uint8Array(
    Int32Array.of(...fileHeader, ...infoHeader, ...palette).buffer,
  );

  const rows = createRange(0, height).map((row) =>
    decodeBytes(pixels.subarray(row * width, (row + 1) * width)).padEnd(rowSize, "\0"),
  );
  return `data:image/bmp;base64,${btoa(`BM${decodeBytes(headerBytes)}${rows.join("")}`)}`;
}
