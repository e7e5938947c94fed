export const tension = {
  title: "String tension",
  total: "Total pull on the neck",
  today: "Today’s tension",
  tuningChip: "Tuning: {{name}}",
  setChip: "Set: {{name}}",
  trySet: "Try another set",
  compare: "Compare",
  reset: "Reset",
  apply: "Save to guitar",
  applied: "{{name}} has been updated",
  estimate: "An estimate: brands differ by a few percent.",
  statuses: { slack: "Slack", mayBreak: "May break" },
  mayBreak: {
    title_one: "The string tuned to {{notes}} may break",
    title_other: "The strings tuned to {{notes}} may break",
    plain:
      "Choose a lower tuning. A plain string breaks at about the same pitch whatever its gauge.",
    wound: "Choose a lower tuning or lighter strings.",
  },
  suggestion: "To keep today’s feel",
  trySuggestion: "Try these",
  load: {
    higher: {
      title: "{{percent}}% more pull on the guitar",
      message:
        "Check that its maker allows this much, above all on an acoustic. The neck will bow more and a tremolo will lift, so plan a setup.",
    },
    lower: {
      title: "{{percent}}% less pull on the guitar",
      message:
        "The neck will straighten and a tremolo will sink. If strings buzz, check the relief.",
    },
  },
  tour: {
    total: {
      title: "How hard they pull",
      message: "Bars of similar length feel even under your fingers.",
    },
    trial: {
      title: "Try before you buy",
      message:
        "Pick another tuning or set to see the difference. Your guitar changes only if you save.",
    },
  },
};
