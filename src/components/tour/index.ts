export { TourHost } from "./TourHost";
export { TourTarget } from "./TourTarget";
export { type Tour, useTour } from "./useTour";
