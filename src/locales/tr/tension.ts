import type * as en from "../en";

export const tension: typeof en.tension = {
  title: "Tel gerilimi",
  total: "Sapa binen toplam yük",
  today: "Şimdiki gerilim",
  tuningChip: "Akort: {{name}}",
  setChip: "Tel: {{name}}",
  trySet: "Başka takım dene",
  compare: "Karşılaştır",
  reset: "Sıfırla",
  apply: "Gitara kaydet",
  applied: "{{name}} güncellendi",
  estimate: "Tahminîdir: markalar arasında yüzde birkaç fark olur.",
  statuses: { slack: "Gevşek", mayBreak: "Kopabilir" },
  mayBreak: {
    title_one: "{{notes}} sesine çekilen tel kopabilir",
    title_other: "{{notes}} seslerine çekilen teller kopabilir",
    plain:
      "Daha pes bir akort seç. Düz tel, kalınlığı ne olursa olsun hemen hemen aynı seste kopar.",
    wound: "Daha pes bir akort ya da daha ince teller seç.",
  },
  suggestion: "Aynı hissi korumak için",
  trySuggestion: "Dene",
  load: {
    higher: {
      title: "Gitara %{{percent}} daha çok yük biner",
      message:
        "Özellikle akustik gitarda, üreticinin buna izin verdiğinden emin ol. Sap daha çok eğilir, tremolo kalkar; yeniden ayar gerekir.",
    },
    lower: {
      title: "Gitara %{{percent}} daha az yük biner",
      message: "Sap düzleşir, tremolo iner. Teller cızırdarsa sap eğimine bak.",
    },
  },
  tour: {
    total: {
      title: "Teller ne kadar çekiyor",
      message: "Çubuklar birbirine yakınsa teller parmağının altında dengeli gelir.",
    },
    trial: {
      title: "Almadan önce dene",
      message: "Farkı görmek için başka bir akort ya da takım seç. Kaydetmedikçe gitarın değişmez.",
    },
  },
};
