import { calculateModulo, clamp } from "@/lib/math";
import { STEPS_PER_OCTAVE } from "@/lib/music/makam";

/** The Arel-Ezgi-Uzdilek system: commas above C, and the perde's name in each named octave. */
const NAMES_BY_COMMA: Record<number, string[]> = {
  0: ["kaba çargâh", "çargâh", "tiz çargâh"],
  4: ["kaba nim hicaz", "nim hicaz"],
  5: ["kaba hicaz", "hicaz"],
  8: ["kaba dik hicaz", "dik hicaz"],
  9: ["yegâh", "nevâ"],
  13: ["kaba nim hisar", "nim hisar"],
  14: ["kaba hisar", "hisar"],
  17: ["kaba dik hisar", "dik hisar"],
  18: ["hüseynî aşîran", "hüseynî"],
  22: ["acem aşîran", "acem"],
  23: ["dik acem aşîran", "dik acem"],
  26: ["ırak", "eviç"],
  27: ["geveşt", "mâhur"],
  30: ["dik geveşt", "dik mâhur"],
  31: ["rast", "gerdaniye"],
  35: ["nim zirgüle", "nim şehnaz"],
  36: ["zirgüle", "şehnaz"],
  39: ["dik zirgüle", "dik şehnaz"],
  40: ["dügâh", "muhayyer"],
  44: ["kürdî", "sünbüle"],
  45: ["dik kürdî", "dik sünbüle"],
  48: ["segâh", "tiz segâh"],
  49: ["bûselik", "tiz bûselik"],
  52: ["dik bûselik", "tiz dik bûselik"],
};

interface Perde {
  name: string;
  /** Octaves from the named perde. It is 0 from kaba çargâh to tiz çargâh. */
  octaveOffset: number;
}

/** Names the perde at `step` commas above kaba çargâh, from the nearest octave that has a name. */
export function getPerde(step: number): Perde {
  const octaveIndex = Math.floor(step / STEPS_PER_OCTAVE.turkish);
  const names = NAMES_BY_COMMA[calculateModulo(step, STEPS_PER_OCTAVE.turkish)];
  const namedOctaveIndex = clamp(octaveIndex, 0, names.length - 1);
  return { name: names[namedOctaveIndex], octaveOffset: octaveIndex - namedOctaveIndex };
}
