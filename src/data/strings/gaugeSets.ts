import type { StringMaterial } from "@/lib/setup/guitar";
import type { StringKind } from "@/lib/strings/gauge";

/** As printed on packets: treble first, in thousandths of an inch. The most common set is first. */
const GAUGE_SETS: Record<StringMaterial | "bass", string[]> = {
  nickel: [
    "10 13 17 26 36 46",
    "9 11 16 24 32 42",
    "11 14 18 28 38 49",
    "10 13 17 30 42 52",
    "13 17 26 36 46 62",
    "10 13 17 26 36 46 59",
    "9 11 16 24 32 42 54",
    "10 13 17 30 42 54 64 74",
    "9 11 16 24 32 42 54 65",
    "10 10 13 13 17 8 26 12 36 18 46 26",
  ],
  bronze: [
    "12 16 24 32 42 53",
    "11 15 22 32 42 52",
    "13 17 26 36 46 56",
    "10 10 14 14 23 8 30 12 39 18 47 27",
  ],
  nylon: ["28 32.2 40.3 29 35 43", "28.5 32.7 41 30 36 44"],
  bass: ["45 65 80 100", "45 65 85 105", "45 65 80 100 130", "32 45 65 80 100 130"],
};

export function listGaugeSets({
  type,
  stringMaterial,
  stringCount,
}: StringKind & { stringCount: number }): string[] {
  const sets = GAUGE_SETS[type === "bass" ? "bass" : stringMaterial];
  return sets.filter((set) => set.split(" ").length === stringCount);
}
