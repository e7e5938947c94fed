export const reminders = {
  title: "Reminders",
  titleWithProblem: "Reminders, not arriving",
  sections: { schedule: "Your routine", progress: "Your progress", guitars: "Your guitars" },
  kinds: {
    practice: { title: "Practice time", subtitle: "On the days you choose" },
    streak: { title: "Daily streak", subtitle: "In the evening, only if it’s at risk" },
    weekly: { title: "Weekly summary", subtitle: "Your minutes, every Monday" },
    strings: { title: "String changes", subtitle: "When a guitar’s strings are due" },
    seasonal: { title: "Seasonal setup check", subtitle: "At the start of each season" },
  },
  time: "Time",
  noDays: "Choose at least one day.",
  stringsDue: "Due {{date}}",
  noStringDate: {
    title: "No strings to follow yet",
    subtitle: "Add a guitar and its last restring date",
  },
  privacy: "Your phone keeps these reminders. Nothing is sent anywhere.",
  allow: "Allow notifications",
  start: "Remind me to practise",
  next: "Next reminder",
  nextTime: "Next: {{time}}",
  nextStreakTime: "{{time}}, unless you play first",
  today: "Today",
  tomorrow: "Tomorrow",
  emptyDay: "No reminders",
  causes: {
    off: {
      title: "All quiet",
      message: "Truepeg sends nothing unless you ask. A regular time makes practice a habit.",
    },
    idle: {
      title: "Nothing is due yet",
      message: "Your next reminder will show here as soon as there is one.",
    },
    denied: {
      title: "Notifications are off",
      message: "Your reminders can’t reach you until you allow them in your phone’s settings.",
    },
    undetermined: {
      title: "One more step",
      message: "Your reminders need your permission on this phone.",
    },
    failed: {
      title: "Reminders couldn’t be set",
      message: "Your choices are saved, and Truepeg will keep trying.",
    },
  },
  tour: {
    next: {
      title: "No surprises",
      message: "Your next reminder shows here, just as it will arrive.",
    },
    schedule: {
      title: "Make it a habit",
      message: "Turn this on, then pick your days and a time.",
    },
    progress: {
      title: "Keep your streak",
      message: "You hear about your streak only on a day when you could lose it.",
    },
    guitars: {
      title: "Look after your guitars",
      message: "String reminders follow each guitar’s last restring in the Workshop.",
    },
  },
};
