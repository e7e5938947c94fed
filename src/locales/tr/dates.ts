import type * as en from "../en";

export const dates: typeof en.dates = {
  yesterday: "dün",
  today: "bugün",
  tomorrow: "yarın",
  notSet: "Seçilmedi",
  twelveHourPattern: "a h:mm",
};
