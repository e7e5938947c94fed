export const widget = {
  action: "Tune",
  /** Monday to Sunday. */
  weekdayInitials: "MTWTFSS",
};
