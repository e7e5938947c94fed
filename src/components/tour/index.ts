export { ReplayTourButton } from "./ReplayTourButton";
export { TourHost } from "./TourHost";
export { TourTarget } from "./TourTarget";
export { type Tour, useIsTourActive, useTour } from "./useTour";
