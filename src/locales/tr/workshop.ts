import type * as en from "../en";

export const workshop: typeof en.workshop = {
  addGuitar: "Gitar ekle",
  noGuitar: {
    title: "Gitarını ekle",
    message: "Her öneri gitarının tel boyuna, tellerine ve köprüsüne göre hazırlanır.",
  },
  tools: {
    NeckRelief: "Sap eğimi",
    Saddles: "Eşikler",
    IntonationMap: "Entonasyon haritası",
    PickupBalance: "Manyetik dengesi",
    StringTension: "Tel gerilimi",
    SetupLog: "Ayar günlüğü",
  },
  status: { notChecked: "Henüz bakılmadı" },
  saveToLog: "Günlüğe kaydet",
  savedToLog: "Ayar günlüğüne kaydedildi",
  saveStep: "Kaydet ve devam et",
};
