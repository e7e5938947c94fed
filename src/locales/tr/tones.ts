import type * as en from "../en";

export const tones: typeof en.tones = {
  play: "Çal",
  stop: "Durdur",
  volume: "Ses düzeyi",
  octave: "{{number}}. oktav",
  playFailed: "Ses başlatılamadı. Süren bir arama varsa bitince yeniden dene.",
  voices: {
    piano: "Piyano",
    guitar: "Gitar",
    violin: "Keman",
    flute: "Flüt",
    brass: "Bakır",
    organ: "Org",
    ukulele: "Ukulele",
  },
  pitchSystem: { title: "Akort sistemi", temperament: "Tamperaman" },
  missingSample: {
    title: "{{voice}} sesi eksik",
    message: "Sesi indir ya da başka bir çalgı seç.",
    download: "İndir",
    unavailableTitle: "İndirme kullanılamıyor",
    unavailableMessage: "Bütün sesler uygulamayla gelir. Yeniden dene ya da başka bir çalgı seç.",
  },
  toneGenerator: {
    title: "Ton üreteci",
    tour: {
      keyboard: {
        title: "Duymak için bir tuşa dokun",
        message:
          "Oktavı tuşların üstündeki şeritten seç. Soluk tuşlar çalgının ses alanı dışında kalır.",
      },
      voices: {
        title: "Bir çalgı seç",
        message: "Keman, flüt, bakır üflemeli ve org sesi uzatır. Piyano ve gitar yineler.",
      },
      display: {
        title: "Akordunla uyumlu",
        message:
          "Notalar, aşağıdaki referans frekansına ve tamperamana uyar. İkisi de akort ekranıyla ortaktır.",
      },
    },
  },
  drone: {
    title: "Dem sesi",
    types: { single: "Tek", fifth: "Beşli", octave: "Oktav", major: "Majör", minor: "Minör" },
    pure: "Doğal",
    tour: {
      keyboard: {
        title: "Karar sesine dokun",
        message:
          "Sonra üzerine çal ya da söyle. Dem, öbür sekmelerde ve ekran kilitliyken de sürer.",
      },
      types: {
        title: "Tek ses ya da akor",
        message: "Beşli çoğu diziye uyar. Majör ve minör, üçlüyü de ekler.",
      },
      intervals: {
        title: "Doğal aralıkları dinle",
        message: "Doğal, üstteki sesleri kök sese göre akortlar; böylece akor dalgalanmaz.",
      },
    },
  },
};
