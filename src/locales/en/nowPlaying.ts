export const nowPlaying = {
  open: "Playing: {{title}}, {{detail}}",
  stop: "Stop: {{title}}",
};
