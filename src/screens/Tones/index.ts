export { DroneScreen } from "./Drone";
export { ToneGeneratorScreen } from "./ToneGenerator";
