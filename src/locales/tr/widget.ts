import type * as en from "../en";

export const widget: typeof en.widget = {
  action: "Akort et",
  stringCount: "{{stringCount}} tel",
  weekdayInitials: "PSÇPCCP",
};
