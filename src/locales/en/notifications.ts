export const notifications = {
  practice: { title: "Time to practise", body: "Tune up and play. A few minutes is enough." },
  streak: {
    title: "Keep your {{days}}-day streak",
    body_one: "Play for {{count}} minute before midnight.",
    body_other: "Play for {{count}} minutes before midnight.",
  },
  weekly: {
    title: "Your week in practice",
    body_one: "Last week you played {{duration}} on {{count}} day.",
    body_other: "Last week you played {{duration}} over {{count}} days.",
    emptyBody: "No practice minutes last week. A new week starts today.",
  },
  strings: {
    title: "Time for new strings",
    body_one: "The strings on {{name}} are {{count}} day old.",
    body_other: "The strings on {{name}} are {{count}} days old.",
    overdueBody: "{{name}} is still waiting for new strings.",
    severalOverdueBody: "{{guitarCount}} guitars are still waiting for new strings.",
  },
  seasonal: {
    title: "New season, time for a setup check",
    body: "Wood moves with the weather. Check your neck relief and intonation.",
  },
};
