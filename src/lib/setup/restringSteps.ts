import { type BridgeType, getSetupClass, type GuitarKind, type StringMaterial } from "./guitar";

export const RESTRING_STEPS = [
  "prepare",
  "blockTremolo",
  "unlockNut",
  "loosen",
  "cutOut",
  "unclamp",
  "pullPin",
  "untie",
  "clean",
  "threadBridge",
  "threadTailpiece",
  "clampSaddle",
  "seatPin",
  "tieBridge",
  "measureSlack",
  "cutToLength",
  "tieRoller",
  "wind",
  "stretch",
  "trim",
  "repeat",
  "levelTremolo",
  "lockNut",
  "tune",
] as const;

export type RestringStep = (typeof RESTRING_STEPS)[number];

type RestringCaution =
  | "nylonOnly"
  | "sameGauges"
  | "looseBridge"
  | "floatingBridge"
  | "neverCutTight"
  | "flyingPin"
  | "lockedNut"
  | "nylonSettles";

interface RestringGuitar extends GuitarKind {
  bridgeType: BridgeType;
  stringMaterial: StringMaterial;
}

type BridgeSteps = [removal: RestringStep, attachment: RestringStep];

const BRIDGE_STEPS: Record<BridgeType, BridgeSteps> = {
  fixed: ["cutOut", "threadBridge"],
  tremolo: ["cutOut", "threadBridge"],
  tuneOMatic: ["cutOut", "threadTailpiece"],
  archtop: ["cutOut", "threadTailpiece"],
  lockingTremolo: ["unclamp", "clampSaddle"],
  acoustic: ["pullPin", "seatPin"],
};

function getBridgeSteps({ bridgeType, stringMaterial }: RestringGuitar): BridgeSteps {
  const hasTieBlock = bridgeType === "acoustic" && stringMaterial === "nylon";
  return hasTieBlock ? ["untie", "tieBridge"] : BRIDGE_STEPS[bridgeType];
}

/** Nylon is never stretched by hand, which thins it unevenly and spoils its intonation. */
function getHeadstockSteps(guitar: RestringGuitar): RestringStep[] {
  if (getSetupClass(guitar) === "bass") return ["cutToLength", "wind", "stretch"];
  if (guitar.stringMaterial === "nylon") return ["tieRoller", "trim"];
  return ["measureSlack", "wind", "stretch", "trim"];
}

function hasTremolo({ bridgeType }: RestringGuitar): boolean {
  return bridgeType === "tremolo" || bridgeType === "lockingTremolo";
}

/** Every guide changes one string at a time, which is safe on any bridge. */
export function getRestringSteps(guitar: RestringGuitar): RestringStep[] {
  const steps: RestringStep[] = ["prepare", "loosen", "clean", "repeat", "tune"];
  steps.push(...getBridgeSteps(guitar), ...getHeadstockSteps(guitar));
  if (hasTremolo(guitar)) steps.push("levelTremolo");
  if (guitar.bridgeType === "lockingTremolo") steps.push("blockTremolo", "unlockNut", "lockNut");
  return RESTRING_STEPS.filter((step) => steps.includes(step));
}

export function getRestringCaution(
  step: RestringStep,
  guitar: RestringGuitar,
): RestringCaution | null {
  const isNylon = guitar.stringMaterial === "nylon";
  switch (step) {
    case "prepare":
      return isNylon ? "nylonOnly" : "sameGauges";
    case "loosen":
    case "repeat":
      if (hasTremolo(guitar)) return "floatingBridge";
      return ["tuneOMatic", "archtop"].includes(guitar.bridgeType) ? "looseBridge" : null;
    case "cutOut":
      return "neverCutTight";
    case "seatPin":
      return "flyingPin";
    case "tune":
      if (guitar.bridgeType === "lockingTremolo") return "lockedNut";
      return isNylon ? "nylonSettles" : null;
    default:
      return null;
  }
}
