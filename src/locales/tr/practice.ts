import type * as en from "../en";

export const practice: typeof en.practice = {
  streak: "{{days}} günlük seri",
  noStreak: "Bir seri başlat",
  hint: "Akort aleti ya da metronomla {{goal}} dakika çal, bugün seriye sayılsın.",
  dailyGoal: "Bugünün hedefi",
  todayProgress: "Bugün {{minutes}}/{{goal}} dk",
  todayTotal: "Bugün {{minutes}} dk",
  weekTotal: "Bu hafta {{minutes}} dk",
  lastWeekTotal: "Geçen hafta {{minutes}} dk",
  minutes_one: "{{count}} dakika",
  minutes_other: "{{count}} dakika",
  tour: {
    streak: {
      title: "Günde beş dakika",
      message: "Akort aleti ya da metronomla geçen süre kendiliğinden sayılır ve serini büyütür.",
    },
    tools: {
      title: "Çalışma araçları",
      message: "Bir ton ya da dem sesiyle kulağını eğit; bir akora ya da terime bak.",
    },
    reminders: {
      title: "Hatırlatalım",
      message: "Çalışma, seri ve tel değişimi için hatırlatıcı seç.",
    },
  },
};
