import type * as en from "../en";

export const stage: typeof en.stage = {
  position: "{{number}} / {{total}}",
  leave: "Sahne Modu’ndan çık",
  capo: "Kapo {{fret}}",
  capoPrompt: "Kapo takılıyken çal",
  previous: "Önceki şarkı",
  next: "Sonraki şarkı",
  nextCaption: "Sıradaki",
  end: "Setin sonu",
  inputWarning: { cable: "Kablo çıktı", bluetooth: "Bluetooth koptu" },
  pedal: {
    title: "Pedal",
    prompt: "Pedalını telefonun Bluetooth ayarlarından eşleştir, sonra pedala bas.",
    waiting: "Pedala bas",
    lastKey: "Son tuş: {{name}}",
    unassigned: "Bu tuşun henüz bir görevi yok. Nereye gideceğini seç.",
    assigned: "Pedalın çalışıyor. Bu tuşun görevi:",
    noKeys: "Tuş yok",
    reset: "Öğrenilen tuşları unut",
    keys: {
      ArrowUp: "Yukarı",
      ArrowDown: "Aşağı",
      ArrowLeft: "Sol",
      ArrowRight: "Sağ",
      PageUp: "Page Up",
      PageDown: "Page Down",
      Space: "Boşluk",
      Enter: "Enter",
    },
  },
  tour: {
    song: {
      title: "Bu şarkıya hazır",
      message: "Akort aleti her şarkının akordunu ve kaposunu izler, neyi değiştireceğini söyler.",
    },
    navigation: { title: "Sette ilerle", message: "Buraya dokun ya da pedalına bas." },
    pedal: {
      title: "Pedalını dene",
      message: "Ok ve sayfa tuşları hemen çalışır. Başka bir tuşu buradan öğretebilirsin.",
    },
  },
};
