import type * as en from "../en";

export const tuner: typeof en.tuner = {
  playAnyString: "Bir tel çal",
  playAnyNote: "Bir ses çal",
  playLockedString: "{{note}} telini çal",
  direction: { up: "Tizleştir", down: "Pesleştir", inTune: "Akortlu" },
  cents_one: "{{value}} sent",
  cents_other: "{{value}} sent",
  semitones_one: "{{count}} yarım ses",
  semitones_other: "{{count}} yarım ses",
  commas: "{{value}} koma",
  frequency: "{{value}}\u00a0Hz",
  displays: { needle: "İbre", led: "LED", wave: "Dalga" },
  meters: { cent: "SENT", comma: "KOMA", level: "SEVİYE" },
  tooTight: "Çok gergin! Tel kopabilir",
  string: {
    label: "{{number}}. tel, {{note}}",
    tunedLabel: "{{number}}. tel, {{note}}, akortlu",
    lockHint: "Akort aletini bu tele kilitler",
    unlockHint: "Akort aleti teli yine kendi bulur",
  },
  tour: {
    display: {
      title: "Tek bir tel çal",
      message: "İbre soldaysa ses pes, sağdaysa tizdir. İbre dik durana kadar burguyu çevir.",
    },
    strings: {
      title: "Bir tele kilitle",
      message:
        "Truepeg teli kendi bulur. Tek telde kalmak için ona dokun; yeni tellerde işine yarar.",
    },
    toolbar: {
      title: "Çalgın ve akordun",
      message: "İkisini de buradan seç. Gelişmiş modda kapo, referans frekansı ve grafik var.",
    },
    input: {
      title: "Akort aleti ne duyuyor?",
      message:
        "Çubuklar sesinle birlikte oynar; hiçbir şey kaydedilmez. Başka bir giriş seçmek için buraya dokun.",
    },
    menu: { title: "Geri kalan her şey", message: "Ayarlar da bu tur da menüde." },
  },
};
