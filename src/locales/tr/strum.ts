import type * as en from "../en";

export const strum: typeof en.strum = {
  title: "Bütün tellere vur",
  listening: "Dinliyor",
  summary: "{{tunedCount}}/{{stringCount}} akortlu",
  notHeard: "Henüz duyulmadı",
  pluckAlone_one: "Bu teli tek başına çal",
  pluckAlone_other: "Bunları tek tek çal",
  hint: {
    start: "Boş tellere vur, bırak tınlasın",
    adjust: "Akort etmek için tek bir tel çal",
    complete: "Çalmaya hazırsın",
  },
  toggle: { title: "Toplu", on: "Açık", off: "Kapalı" },
  restriction: {
    sheetTitle: "Toplu akort",
    confirm: "Anladım",
    noStrings: {
      title: "Vurulacak tel yok",
      message: "Bütün telleri birlikte akort etmek için gitar, bas ya da ukulele seç.",
    },
    unison: {
      title: "Bunları tek tek akort et",
      message:
        "Bu tellerin bazıları aynı notayı çalıyor; tek vuruşta hangisinin kaçtığı anlaşılmaz.",
    },
    tooManyStrings: {
      title: "Bunları tek tek akort et",
      message: "Tek vuruşta en çok {{limit}} tel ayırt edilir; bu çalgının teli daha fazla.",
    },
  },
  tour: {
    columns: {
      title: "Her tele bir sütun",
      message: "İşaret şeridin altındaysa tel pes, üstündeyse tizdir.",
    },
    hint: {
      title: "Tek tek çal, sonra yine vur",
      message: "Burguyu çevirirken o teli tek başına çal. Sıradaki adım bu satırda yazar.",
    },
  },
  suggestion: { prefix: "", suffix: " gibi duyuluyor", switch: "Geç", dismiss: "Akordum kalsın" },
};
