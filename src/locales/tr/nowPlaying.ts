import type * as en from "../en";

export const nowPlaying: typeof en.nowPlaying = {
  open: "Çalıyor: {{title}}, {{detail}}",
  stop: "Durdur: {{title}}",
};
