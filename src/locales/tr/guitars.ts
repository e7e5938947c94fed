import type * as en from "../en";

export const guitars: typeof en.guitars = {
  title: "Gitarlarım",
  newTitle: "Yeni gitar",
  editTitle: "Gitarı düzenle",
  tune: "Bu gitarı akort et",
  tuneNamed: "Akort et: {{name}}",
  setup: "Ayar",
  status: {
    label: "Teller: {{strings}}, Ayar: {{setup}}",
    daysLeft_one: "{{count}} gün kaldı",
    daysLeft_other: "{{count}} gün kaldı",
    due: "Şimdi değiştir",
    noDate: "Tarih yok",
    needsWork_one: "{{count}} sorun var",
    needsWork_other: "{{count}} sorun var",
    partlyChecked: "{{checkedCount}} / {{total}} bakıldı",
    allGood: "Hepsi yerinde",
    notChecked: "Bakılmadı",
  },
  presetsLabel: "Seninkine en çok benzeyenle başla.",
  presets: {
    strat: "Strat tipi",
    steelString: "Akustik",
    classical: "Klasik",
    bass: "Bas",
    lesPaul: "Les Paul tipi",
    tele: "Tele tipi",
    lockingTremolo: "Superstrat",
    archtop: "Caz gitarı",
    sevenString: "7 telli",
    twelveString: "12 telli",
    fiveStringBass: "5 telli bas",
  },
  name: {
    label: "Ad",
    placeholder: "Ona ne diyorsan",
    errors: { empty: "Gitarına bir ad ver.", tooLong: "En fazla {{maximum}} karakter kullan." },
  },
  instrument: "Çalgı",
  type: "Tür",
  types: { guitar: "Gitar", bass: "Bas", other: "Diğer" },
  style: "Yapı",
  styles: { electric: "Elektro", steelString: "Akustik", classical: "Klasik" },
  frets: "Perde sayısı",
  scale: {
    label: "Tel boyu",
    hint: "Üst eşikle 12. perde arasının iki katı. Milimetre ya da inç.",
    parsed: "{{millimetres}} mm, yani {{inches}} inç. Üst eşikle 12. perde arasının iki katı.",
    errors: {
      notALength: "648 ya da 25,5 gibi bir uzunluk gir.",
      outOfRange:
        "Tel boyu {{minimumMm}}–{{maximumMm}} mm ya da {{minimumInches}}–{{maximumInches}} inç olmalı.",
    },
  },
  strings: "Teller",
  stringCount: "Tel sayısı",
  tuning: "Akort",
  material: "Malzeme",
  materials: { nickel: "Nikel", bronze: "Bronz", nylon: "Naylon" },
  nylonOnly: "Yalnızca naylon",
  gauges: {
    label: "Tel kalınlıkları",
    hint: "İnceden ya da kalından başlayarak yaz veya yapıştır. w, sarımlı tel demek.",
    errors: {
      wrongCount:
        "Her tel için bir tane, toplam {{stringCount}} kalınlık gerekli. Sen {{typedCount}} tane girdin.",
      notAGauge: "“{{text}}” bir tel kalınlığı değil. 10, .010 ya da 26w gibi yaz.",
      ambiguousUnit:
        "“{{text}}” inç de olabilir, milimetre de. .046, 46 ya da 1,17\u00a0mm gibi yaz.",
      outOfRange:
        "“{{text}}” aralığın dışında. Kalınlık {{minimum}} ile {{maximum}} (binde bir inç) arasında olmalı.",
    },
  },
  stringChanges: "Tel değişimi",
  lastRestring: "Son değişim",
  stringLife: "Tel ömrü",
  stringLifeDays: "{{days}} gün",
  hardware: "Donanım",
  bridge: "Köprü",
  bridges: {
    fixed: { name: "Sabit", description: "Tele’de ve çoğu basta olduğu gibi gövdeye vidalı" },
    tuneOMatic: {
      name: "Tune-o-matic",
      description: "Les Paul’deki gibi iki ayaklı, ayrı tel tutuculu",
    },
    tremolo: { name: "Tremolo", description: "Strat’taki gibi yaylarla dengelenir" },
    lockingTremolo: { name: "Kilitli tremolo", description: "Floyd Rose tipi, üst eşiği kilitli" },
    archtop: { name: "Serbest köprü", description: "Caz gitarındaki gibi, yerinde teller tutar" },
    acoustic: {
      name: "Akustik",
      description: "Tek parça eşik; teller pimle ya da düğümle tutulur",
    },
  },
  trussRod: "Sap ayar çubuğu",
  trussRodHint: "Çoğu klasik gitarda yoktur",
  pickups: "Manyetikler",
  pickupPositions: { neck: "Sap", middle: "Orta", bridge: "Köprü" },
  delete: {
    action: "Gitarı sil",
    title: "Bu gitar silinsin mi?",
    message: "“{{name}}” ve tel hatırlatıcısı silinecek. Bu işlem geri alınamaz.",
    messageWithLog_one:
      "“{{name}}”, {{count}} ayar kaydı ve tel hatırlatıcısı silinecek. Bu işlem geri alınamaz.",
    messageWithLog_other:
      "“{{name}}”, {{count}} ayar kaydı ve tel hatırlatıcısı silinecek. Bu işlem geri alınamaz.",
  },
  tour: {
    guitar: {
      title: "Gitarların",
      message: "Düzenlemek için gitara, akort için ibreye dokun. Silmek için sola kaydır.",
    },
    add: {
      title: "Hepsini ekle",
      message: "Her birinin telleri, hatırlatıcısı ve ayar günlüğü ayrı tutulur.",
    },
  },
  formTour: {
    presets: {
      title: "Tek dokunuşla dolar",
      message: "En yakın gitarı seç, sonra farklı olanı değiştir.",
    },
    gauges: {
      title: "Paketten bak",
      message: "Yaygın bir takıma dokun ya da paketteki sayıları yaz.",
    },
    stringLife: {
      title: "Taze teller",
      message: "Truepeg son tel değişiminden beri geçen günleri sayar.",
    },
  },
};
