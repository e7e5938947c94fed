import type * as en from "../en";

export const pluck: typeof en.pluck = {
  string: {
    low: "kalın {{name}}",
    middle: "orta {{name}}",
    high: "ince {{name}}",
    unison_ordinal_one: "{{count}}. {{name}}",
    unison_ordinal_two: "{{count}}. {{name}}",
    unison_ordinal_few: "{{count}}. {{name}}",
    unison_ordinal_other: "{{count}}. {{name}}",
  },
  prompt: {
    open: "Boş {{string}} telini çal",
    fretted: "{{fret}}. perdede {{string}} telini çal",
    harmonic: "Şimdi {{string}} telinde flajöle çal",
  },
  hint: {
    open: "En çok 5 sent sapmayla akort et",
    fretted: "Hafifçe bas, bırak çınlasın",
    harmonic: "12. perdenin üstünde bastırmadan dokun",
  },
  courseHint: "Çiftin yalnızca bu telini çal",
  measuring: "Bırak çınlasın…",
  rejection: {
    noPitch: "Net bir nota duyulmadı. Yeniden çal.",
    tooShort: "Ses erken kesildi. Yeniden çal, bırak çınlasın.",
    clipped: "Ses girişe fazla geldi. Kazancı kısıp baştan başla.",
    wrongNote: "{{expected}} yerine {{heard}} duyuldu. Yeniden çal.",
  },
  tuner: "Akort",
  measureAgain: "Yeniden ölç",
  moreActions: "Diğer",
  startOver: {
    action: "Baştan başla",
    title: "Baştan başlansın mı?",
    message: "Burada ölçtüklerin silinir. Ayar günlüğündeki kayıtlar kalır.",
    confirm: "Ölçümleri sil",
  },
  summary: {
    map: {
      faults_one: "{{count}} sorun var",
      faults_other: "{{count}} sorun var",
      none: "Sorun yok",
    },
    saddles: {
      faults_one: "{{count}} eşik kayacak",
      faults_other: "{{count}} eşik kayacak",
      none: "Eşikler yerinde",
    },
    pickups: {
      faults_one: "{{count}} ayar gerekiyor",
      faults_other: "{{count}} ayar gerekiyor",
      none: "Dengeli",
    },
  },
};
