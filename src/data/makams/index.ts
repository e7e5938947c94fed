import { ARABIC_MAQAMS } from "./arabic";
import { TURKISH_MAKAMS } from "./turkish";

export { ARABIC_REFERENCE_STEP } from "./arabic";
export { getPerde } from "./perdes";
export { AHENK_IDS, AHENKS, PERDE_STEPS } from "./turkish";

export const MAKAMS = [...TURKISH_MAKAMS, ...ARABIC_MAQAMS];
