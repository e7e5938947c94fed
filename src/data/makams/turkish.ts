import { defineMakams, type MakamRow } from "./defineMakams";

/** Commas above kaba çargâh. */
export const PERDE_STEPS = {
  yegah: 9,
  huseyniAsiran: 18,
  acemAsiran: 22,
  gevest: 27,
  rast: 31,
  dugah: 40,
  segah: 48,
  buselik: 49,
  cargah: 53,
  neva: 62,
};

export const AHENK_IDS = [
  "bolahenk",
  "davut",
  "sah",
  "mansur",
  "kiz",
  "yildiz",
  "mustahsen",
  "supurde",
] as const;

/** An ahenk maps written pitch to sounding pitch: its `referenceStep` sounds as A4. */
export const AHENKS: Record<(typeof AHENK_IDS)[number], { name: string; referenceStep: number }> = {
  bolahenk: { name: "Bolahenk", referenceStep: PERDE_STEPS.neva },
  davut: { name: "Davut", referenceStep: PERDE_STEPS.cargah },
  sah: { name: "Şah", referenceStep: PERDE_STEPS.buselik },
  mansur: { name: "Mansur", referenceStep: PERDE_STEPS.dugah },
  kiz: { name: "Kız", referenceStep: PERDE_STEPS.rast },
  yildiz: { name: "Yıldız", referenceStep: PERDE_STEPS.gevest },
  mustahsen: { name: "Müstahsen", referenceStep: PERDE_STEPS.acemAsiran },
  supurde: { name: "Süpürde", referenceStep: PERDE_STEPS.huseyniAsiran },
};

/** Intervals are in commas. */
const ROWS: MakamRow<keyof typeof PERDE_STEPS>[] = [
  ["acemasiran", "Acemaşîran", "acemAsiran", 8, [9, 9, 4, 9, 9, 9, 4]],
  ["beyati", "Beyâtî", "dugah", 4, [8, 5, 9, 9, 4, 9, 9]],
  ["buselik", "Bûselik", "dugah", 5, [9, 4, 9, 9, 4, 9, 9]],
  ["cargah", "Çargâh", "cargah", 5, [9, 9, 4, 9, 9, 9, 4]],
  ["hicaz", "Hicaz", "dugah", 4, [5, 12, 5, 9, 8, 5, 9]],
  ["hicazkar", "Hicazkâr", "rast", 8, [5, 12, 5, 9, 5, 12, 5]],
  ["humayun", "Hümâyûn", "dugah", 4, [5, 12, 5, 9, 4, 9, 9]],
  ["huseyni", "Hüseynî", "dugah", 5, [8, 5, 9, 9, 8, 5, 9]],
  ["huzzam", "Hüzzam", "segah", 3, [5, 9, 5, 12, 5, 13, 4]],
  ["karcigar", "Karcığar", "dugah", 4, [8, 5, 9, 5, 12, 5, 9]],
  ["kurdi", "Kürdî", "dugah", 4, [4, 9, 9, 9, 4, 9, 9]],
  ["kurdilihicazkar", "Kürdîlihicazkâr", "rast", 8, [4, 9, 9, 9, 4, 9, 9]],
  ["mahur", "Mâhur", "rast", 8, [9, 9, 4, 9, 9, 9, 4]],
  ["muhayyer", "Muhayyer", "dugah", 8, [8, 5, 9, 9, 8, 5, 9]],
  ["neva", "Nevâ", "dugah", 4, [8, 5, 9, 9, 8, 5, 9]],
  ["nihavend", "Nihâvend", "rast", 5, [9, 4, 9, 9, 4, 9, 9]],
  ["nikriz", "Nikriz", "rast", 5, [9, 5, 12, 5, 9, 8, 5]],
  ["rast", "Rast", "rast", 5, [9, 8, 5, 9, 9, 8, 5]],
  ["saba", "Sabâ", "dugah", 3, [8, 5, 5, 13, 4, 9, 5]],
  ["segah", "Segâh", "segah", 3, [5, 9, 8, 9, 5, 13, 4]],
  ["sultaniyegah", "Sultânîyegâh", "yegah", 8, [9, 4, 9, 9, 4, 13, 5]],
  ["suzinak", "Sûzinâk", "rast", 5, [9, 8, 5, 9, 5, 12, 5]],
  ["ussak", "Uşşak", "dugah", 4, [8, 5, 9, 9, 4, 9, 9]],
  ["uzzal", "Uzzâl", "dugah", 5, [5, 12, 5, 9, 8, 5, 9]],
  ["zirguleli-hicaz", "Zirgüleli Hicaz", "dugah", 5, [5, 12, 5, 9, 5, 12, 5]],
];

export const TURKISH_MAKAMS = defineMakams("turkish", PERDE_STEPS, ROWS);
