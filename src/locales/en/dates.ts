export const dates = {
  yesterday: "yesterday",
  today: "today",
  tomorrow: "tomorrow",
  notSet: "Not set",
  twelveHourPattern: "h:mm a",
};
