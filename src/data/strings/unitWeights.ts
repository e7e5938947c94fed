import { type StoredStrings, type StringKind, unpackStrings } from "@/lib/strings/gauge";
import type { Stringing, UnitWeights, UnitWeightTable } from "@/lib/strings/tension";

/** Parses `gauge:unitWeight` pairs. The figures are from D'Addario's tension chart. */
function parseTable(text: string): UnitWeightTable {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [gauge, unitWeight] = pair.split(":").map(Number);
      return [gauge, unitWeight];
    });
}

const PLAIN_STEEL = parseTable(`
  7:1085 8:1418 8.5:1601 9:1794 9.5:1999 10:2215 10.5:2442 11:2680 11.5:2930
  12:3190 13:3744 13.5:4037 14:4342 15:4984 16:5671 17:6402 18:7177 19:7997
  20:8861 22:10722 24:12760 26:14975
`);

const NICKEL_WOUND = parseTable(`
  17:5524 18:6215 19:6947 20:7495 21:8293 22:9184 24:10857 26:12671 28:14666
  30:17236 32:19347 34:21590 36:23964 38:26471 39:27932 42:32279 44:35182 46:38216
  48:41382 49:43014 52:48109 54:53838 56:57598 59:64191 60:66542 62:70697 64:74984
  66:79889 68:84614 70:89304 72:94124 74:98869 80:115011
`);

const PHOSPHOR_BRONZE = parseTable(`
  20:8106 21:8944 22:9876 23:10801 24:11682 25:12686 26:13640 27:14834 29:17381
  30:18660 32:21018 34:23887 35:25365 36:26830 39:31125 42:36722 45:41751 47:45289
  49:49151 52:55223 53:56962 56:63477 59:70535 60:73039 62:77682 64:82780 66:87718
  70:96833
`);

const BASS_NICKEL_WOUND = parseTable(`
  32:19000 35:22362 40:29322 42:32252 45:37240 50:46463 52:51322 55:54816 60:66540
  65:79569 70:93218 75:104973 80:116023 85:133702 90:150277 95:169349 100:179687 105:198395
  110:227440 120:250280 125:274810 130:301941 135:315944 145:363204
`);

const PLAIN_NYLON = parseTable(`
  28:2092 28.5:2161 32.2:2827 32.7:2924 40.3:4679 41:4795
`);

const WOUND_NYLON = parseTable(`
  29:10754 30:11237 35:18416 36:19521 43:30632 44:31726
`);

function getUnitWeights({ type, stringMaterial }: StringKind): UnitWeights {
  if (stringMaterial === "nylon") return { plain: PLAIN_NYLON, wound: WOUND_NYLON };
  if (stringMaterial === "bronze") return { plain: PLAIN_STEEL, wound: PHOSPHOR_BRONZE };
  return { plain: PLAIN_STEEL, wound: type === "bass" ? BASS_NICKEL_WOUND : NICKEL_WOUND };
}

export function createStringing(
  guitar: Omit<Stringing, "strings" | "unitWeights"> & StoredStrings,
): Stringing {
  return { ...guitar, strings: unpackStrings(guitar), unitWeights: getUnitWeights(guitar) };
}
