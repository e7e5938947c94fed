export { StringRow } from "./StringRow";
export { StringSelector } from "./StringSelector";
