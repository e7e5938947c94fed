export { common } from "./common";
export { microphone } from "./microphone";
export { tabs } from "./tabs";
export { tuner } from "./tuner";
