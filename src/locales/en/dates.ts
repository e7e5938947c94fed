export const dates = {
  yesterday: "yesterday",
  today: "today",
  tomorrow: "tomorrow",
  twelveHourPattern: "h:mm a",
};
