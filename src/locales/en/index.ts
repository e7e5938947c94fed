export { common } from "./common";
export { microphone } from "./microphone";
export { storage } from "./storage";
export { tabs } from "./tabs";
export { tuner } from "./tuner";
