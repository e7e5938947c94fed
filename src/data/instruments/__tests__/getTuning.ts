import { CATALOG_TUNINGS } from "..";

export function getTuning(tuningId) {
  return CATALOG_TUNINGS.find(({ id }) => id === tuningId);
}
