import type * as en from "../en";

export const fullSetup: typeof en.fullSetup = {
  title: "Tam ayar",
  resume: "Ayara devam et",
  progress: "{{finishedCount}} / {{stepCount}} adım",
  order: "Ustaların izlediği sırayla",
  beforeAndAfter: "Öncesi ve sonrası",
  skip: "Adımı atla",
  finish: "Bitir ve günlüğe kaydet",
  statuses: { done: "Tamam", skipped: "Atlandı" },
  steps: {
    tune: { title: "Akort", purpose: "En iyisi yeni, oturmuş tellerle", action: "Gitarı akort et" },
    relief: { title: "Sap eğimi", purpose: "Tellere titreşecek yer aç", action: "Eğimi ölç" },
    action: {
      title: "Tel yüksekliği",
      purpose: "Rahat çalınsın, cızırdamasın",
      action: "Yüksekliği ayarla",
    },
    pickups: {
      title: "Manyetikler",
      purpose: "Her telden aynı ses düzeyi",
      action: "Sesleri dengele",
    },
    saddles: { title: "Eşikler", purpose: "12. perdede de doğru ses", action: "Eşiklere bak" },
    map: {
      title: "Entonasyon haritası",
      purpose: "Sap boyunca son bir kontrol",
      action: "Perdeleri tara",
    },
  },
  omitted: {
    relief: "Eğim adımı yok: bu gitarda ayar çubuğu bulunmuyor.",
    pickups: "Manyetik adımı yok: bu gitar manyetiksiz.",
    saddles: "Eşik adımı yok: bu eşik kaydırılamaz.",
  },
  restart: {
    action: "Baştan başla",
    title: "Baştan başlansın mı?",
    message: "Bu ayarın ölçümleri henüz günlüğe geçmedi ve silinecek.",
  },
  tuner: {
    title: "Akort",
    tour: {
      display: {
        title: "Her tele tek tek vur",
        message: "Akordun tutması için notaya pesten yaklaş.",
      },
      strings: {
        title: "Notasından uzak mı?",
        message: "Teli akorda getirirken üstüne dokunup kilitle.",
      },
    },
  },
  tour: {
    progress: {
      title: "Acele etme",
      message: "İstediğin zaman çıkabilirsin. Ayar kaldığın yerde bekler.",
    },
    next: {
      title: "Sırayı izle",
      message: "Her adım sonrakini etkiler; her ayardan sonra yeniden akort et.",
    },
  },
};
