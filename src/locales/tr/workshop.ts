import type * as en from "../en";

export const workshop: typeof en.workshop = {
  addGuitar: "Gitar ekle",
  noGuitar: {
    title: "Gitarını ekle",
    message: "Her öneri gitarının tel boyuna, tellerine ve köprüsüne göre hazırlanır.",
    benefits: "Ona özel tel değiştirme rehberini kullan, yeni tel zamanını kaçırma.",
  },
  guitarHint: "Akort et, düzenle ya da başka gitara geç",
  switchGuitar: "Başka gitara geç",
  stringsDue: "Yeni teller: {{date}}",
  stringsOverdue: "Tel değiştirme zamanı",
  noRestringDate: "Henüz tel değişimi kaydı yok",
  stringAge_one: "Teller {{count}} günlük",
  stringAge_other: "Teller {{count}} günlük",
  dayUnit_one: "gün",
  dayUnit_other: "gün",
  setupTools: "Ayar araçları",
  tools: {
    NeckRelief: "Sap eğimi",
    Saddles: "Eşikler",
    IntonationMap: "Entonasyon haritası",
    PickupBalance: "Manyetik dengesi",
    StringTension: "Tel gerilimi",
    SetupLog: "Ayar günlüğü",
  },
  purposes: {
    NeckRelief: "Kamerayla ölç",
    Saddles: "Ne yöne, ne kadar",
    IntonationMap: "Her perdeyi dene",
    PickupBalance: "Sesleri eşitle",
    StringTension: "Takımları karşılaştır",
    SetupLog: "Her değişikliği izle",
  },
  status: {
    notChecked: "Henüz bakılmadı",
    checked: "Son kontrol: {{date}}",
    tooMuch: "{{length}} · fazla",
    tooLittle: "{{length}} · az",
    onTarget: "{{length}} · iyi",
    noPickups: "Manyetik yok",
    totalTension: "Toplam {{tension}}",
    mayBreak: "Bir tel kopabilir",
    noEntries: "Henüz kayıt yok",
    entries_one: "{{count}} kayıt",
    entries_other: "{{count}} kayıt",
  },
  measurements: {
    relief: "Sap eğimi",
    action: "Tel yüksekliği",
    pickups: "Manyetikler",
    saddles: "Eşikler",
    map: "Entonasyon",
    tension: "Toplam gerilim",
  },
  results: {
    pickups: {
      fine: "Dengeli",
      faults_one: "{{count}} ayar gerekli",
      faults_other: "{{count}} ayar gerekli",
    },
    saddles: {
      fine: "Yerinde",
      faults_one: "{{count}} eşik kayacak",
      faults_other: "{{count}} eşik kayacak",
    },
    map: { fine: "Sorun yok", faults_one: "{{count}} sorun", faults_other: "{{count}} sorun" },
  },
  beforeAndAfter: "Önce {{before}}, sonra {{after}}",
  saveToLog: "Günlüğe kaydet",
  savedToLog: "Ayar günlüğüne kaydedildi",
  saveStep: "Kaydet ve devam et",
  tour: {
    guitar: {
      title: "Gitarın",
      message:
        "Araçlar buradaki gitar için çalışır. Akort etmek, düzenlemek ya da değiştirmek için adına dokun.",
    },
    restring: {
      title: "Tel değiştir",
      message: "Bu gitarın köprüsüne uygun, çizimli ve ücretsiz bir rehber.",
    },
    fullSetup: {
      title: "İlk ayarın mı?",
      message: "Buradan başla. Seni bütün araçlardan doğru sırayla geçirir.",
    },
    tools: {
      title: "Ya da tek bir şeye bak",
      message: "Her araç bir şeyi ölçer ve neyi ayarlayacağını söyler.",
    },
  },
};
