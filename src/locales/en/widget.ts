export const widget = {
  action: "Tune",
  stringCount: "{{stringCount}} strings",
  /** Monday to Sunday. */
  weekdayInitials: "MTWTFSS",
};
