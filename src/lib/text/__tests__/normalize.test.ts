import { parseTimeSignature } from "../../metronome/parseTimeSignature";
import { parseLength } from "../../units/parseLength";
import { normalizeName } from "../normalize";
import { normalizeSearchText } from "../search";

describe("normalizeName", () => {
  it.each([
    ["decomposed accents", "Öğle provası".normalize("NFD")],
    ["outer spaces", " Öğle provası "],
    ["a no-break space", "Öğle\u00a0provası"],
    ["a line break", "Öğle\r\nprovası"],
    ["a control character", "Öğle provası\0"],
    ["a zero-width space", "\u200bÖğle provası"],
  ])("returns the clean name for text with %s", (_, text) => {
    expect(normalizeName(text)).toBe("Öğle provası");
  });

  it.each(["👨‍🎤 Set № 2", "刀采", "Сепо"])("keeps %s unchanged", (text) => {
    expect(normalizeName(text)).toBe(text);
  });
});

describe.each(["‑", "–", "—", "−"])("the dash %s", (dash) => {
  it("is a minus sign in a length", () => {
    const result = parseLength(`${dash}0.1`, "metric", { minimumMm: -2, maximumMm: 3 });

    expect(result).toEqual({ status: "parsed", lengthMm: -0.1 });
  });

  it("separates the groups of a time signature", () => {
    expect(parseTimeSignature(`2${dash}2${dash}3/8`)).toEqual(parseTimeSignature("2+2+3/8"));
  });

  it("separates the words of a search", () => {
    expect(normalizeSearchText(`12${dash}string`)).toBe("12 string");
  });
});
