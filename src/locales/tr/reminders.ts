import type * as en from "../en";

export const reminders: typeof en.reminders = {
  title: "Hatırlatıcılar",
  titleWithProblem: "Hatırlatıcılar, ulaşmıyor",
  sections: { schedule: "Düzenin", progress: "İlerlemen", guitars: "Gitarların" },
  kinds: {
    practice: { title: "Çalışma saati", subtitle: "Seçtiğin günlerde" },
    streak: { title: "Günlük seri", subtitle: "Akşam, yalnızca serin bozulmak üzereyse" },
    weekly: { title: "Haftalık özet", subtitle: "Her pazartesi, çalıştığın süre" },
    strings: { title: "Tel değişimi", subtitle: "Tellerin ömrü dolunca" },
    seasonal: { title: "Mevsimlik ayar kontrolü", subtitle: "Her mevsimin başında" },
  },
  time: "Saat",
  noDays: "En az bir gün seç.",
  stringsDue: "Değişim zamanı: {{date}}",
  noStringDate: {
    title: "Henüz takip edilecek tel yok",
    subtitle: "Bir gitar ve son tel değişim tarihini ekle",
  },
  privacy: "Hatırlatıcılar telefonunda kalır. Hiçbir yere bir şey gönderilmez.",
  allow: "Bildirimlere izin ver",
  start: "Çalışmayı hatırlat",
  next: "Sıradaki hatırlatıcı",
  nextTime: "Sıradaki: {{time}}",
  nextStreakTime: "Daha önce çalmazsan: {{time}}",
  today: "Bugün",
  tomorrow: "Yarın",
  emptyDay: "Hatırlatıcı yok",
  causes: {
    off: {
      title: "Şimdilik sessiz",
      message: "Sen istemedikçe bildirim gelmez. Düzenli bir saat alışkanlık kazandırır.",
    },
    idle: {
      title: "Henüz sırada bir şey yok",
      message: "Sıradaki hatırlatıcın belli olunca burada görünür.",
    },
    denied: {
      title: "Bildirimler kapalı",
      message: "Telefonunun ayarlarından izin verene kadar hatırlatıcılar sana ulaşamaz.",
    },
    undetermined: {
      title: "Bir adım kaldı",
      message: "Hatırlatıcılar için bu telefonda izin vermen gerekiyor.",
    },
    failed: {
      title: "Hatırlatıcılar kurulamadı",
      message: "Seçimlerin kaydedildi; Truepeg denemeyi sürdürecek.",
    },
  },
  tour: {
    next: {
      title: "Sürpriz yok",
      message: "Sıradaki hatırlatıcın, sana geleceği hâliyle burada görünür.",
    },
    schedule: {
      title: "Alışkanlık edin",
      message: "Bunu aç, sonra günleri ve saati seç.",
    },
    progress: {
      title: "Serini koru",
      message: "Seri hatırlatıcısı yalnızca serini kaybedebileceğin günlerde gelir.",
    },
    guitars: {
      title: "Gitarlarına iyi bak",
      message: "Tel hatırlatıcıları, her gitarın Atölye’deki son tel değişimine göre gelir.",
    },
  },
};
