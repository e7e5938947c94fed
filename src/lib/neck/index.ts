export { measureNeck } from "./measureNeck";
export type * from "./types";
