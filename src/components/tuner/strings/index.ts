export { StringRow } from "./StringRow";
export { StringSelector } from "./StringSelector";
export type { StringSelectorProps } from "./types";
