import type * as en from "../en";

export const scale: typeof en.scale = {
  title: "Dizi",
  kinds: { western: "Batı", turkish: "Türk", arabic: "Arap" },
  descriptions: {
    western: "La, her tamperamanda referans frekansında kalır.",
    turkish: "Bir oktavda 53 koma. Akort aleti makamın kendi perdelerini hedefler.",
    arabic: "Bir oktavda 24 çeyrek ses. Akort aleti makamın kendi seslerini hedefler.",
  },
  root: "Kök ses",
  onRoot: "{{name}} · {{root}}",
  offsetsTitle: "Eşit sistemden fark, sent",
  temperaments: {
    equal: { name: "Eşit", shortName: "Eşit", detail: "Günümüzün standardı. Her ton aynı tınlar" },
    just: {
      name: "Doğal entonasyon",
      shortName: "Doğal",
      detail: "Tek bir tonda saf üçlüler ve beşliler",
    },
    pythagorean: { name: "Pisagor", shortName: "Pisagor", detail: "Saf beşliler, parlak üçlüler" },
    quarterCommaMeantone: {
      name: "1/4 koma ortaton",
      shortName: "Ortaton 1/4",
      detail: "Sekiz saf büyük üçlü",
    },
    sixthCommaMeantone: {
      name: "1/6 koma ortaton",
      shortName: "Ortaton 1/6",
      detail: "Sakin üçlüler, daha yumuşak bir kurt beşlisi",
    },
    werckmeister3: {
      name: "Werckmeister III",
      shortName: "Werckmeister",
      detail: "Dört dar, sekiz saf beşli",
    },
    kirnberger3: {
      name: "Kirnberger III",
      shortName: "Kirnberger",
      detail: "Kök ses üzerinde tek bir saf üçlü",
    },
    vallotti: { name: "Vallotti", shortName: "Vallotti", detail: "Altı dar, altı saf beşli" },
    young2: { name: "Young II", shortName: "Young II", detail: "Vallotti’nin bir beşli yukarısı" },
    kellner: { name: "Kellner", shortName: "Kellner", detail: "Beş dar, yedi saf beşli" },
    neidhardtVillage: {
      name: "Neidhardt, köy (1724)",
      shortName: "Neidhardt köy",
      detail: "1732’deki adıyla “küçük şehir”",
    },
    neidhardtSmallCity: {
      name: "Neidhardt, küçük şehir (1724)",
      shortName: "Neidhardt şehir",
      detail: "1732’deki adıyla “büyük şehir”",
    },
  },
  turkish: { title: "Makam", tonic: "Karar", dominant: "Güçlü", stepUnit: "Koma" },
  arabic: { title: "Makam", tonic: "Karar", dominant: "Gammaz", stepUnit: "Çeyrek ses" },
  ahenk: "Ahenk",
  ahenkDetail: "Rast, {{note}} olarak duyulur",
  usualTonic: "{{name}} genellikle {{note}} üzerinde çalınır",
  hertz: "Hz",
  octaveOffset: "{{value}} okt",
  quarterToneAccidentals: [
    "çift bemol",
    "üç çeyrek bemol",
    "bemol",
    "yarım bemol",
    "",
    "yarım diyez",
    "diyez",
    "üç çeyrek diyez",
    "çift diyez",
  ],
};
