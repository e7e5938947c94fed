export const practice = {
  streak: "{{days}}-day streak",
  noStreak: "Start a streak",
  hint: "Play for {{goal}} minutes with the tuner or the metronome, and today counts.",
  dailyGoal: "Today’s goal",
  todayProgress: "{{minutes}} of {{goal}} min today",
  todayTotal: "{{minutes}} min today",
  weekTotal: "{{minutes}} min this week",
  lastWeekTotal: "{{minutes}} min last week",
  minutes_one: "{{count}} minute",
  minutes_other: "{{count}} minutes",
  tour: {
    streak: {
      title: "Five minutes a day",
      message: "Time with the tuner or the metronome counts by itself, and builds your streak.",
    },
    tools: {
      title: "Tools for practice",
      message: "Train your ear with a tone or a drone, or look up a chord or a word.",
    },
    reminders: {
      title: "Get a nudge",
      message: "Choose reminders for practice, your streak and fresh strings.",
    },
  },
};
