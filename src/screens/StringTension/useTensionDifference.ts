import { useUnits } from "@/hooks/useUnits";

/** Half of the last digit that is shown. */
const MIN_DIFFERENCE_KG = 0.05;

/** Returns a formatter of `+1.2 kg`, which gives null for a difference that rounds to zero. */
export function useTensionDifference(): (differenceKg: number) => string | null {
  const { formatTension } = useUnits();

  return (differenceKg) => {
    if (Math.abs(differenceKg) < MIN_DIFFERENCE_KG) return null;
    return (differenceKg > 0 ? "+" : "") + formatTension(differenceKg);
  };
}
