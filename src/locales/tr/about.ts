import type * as en from "../en";

export const about: typeof en.about = {
  title: "Hakkında",
  appName: "Truepeg",
  tagline: "Akort et, ayarla, çal.",
  version: "Sürüm {{version}}",
  principles: {
    noTracking: { title: "Reklam yok, takip yok", message: "Hesap açman da gerekmez" },
    onDevice: { title: "Telefonunda kalır", message: "Ses ve görüntü asla kaydedilmez" },
    offline: { title: "İnternetsiz çalışır", message: "Yalnızca Pro için mağazaya bağlanır" },
  },
  tour: {
    version: { title: "Kullandığın sürüm", message: "Bir sorun bildirirken bu numarayı da yaz." },
    documents: {
      title: "Kısa ve açık",
      message: "Verilerine ne olduğu, Pro’nun nasıl ödendiği ve Truepeg’de kimlerin emeği olduğu.",
    },
  },
  licenses: {
    title: "Lisanslar",
    headline: "Açık kaynakla yapıldı",
    summary: "Truepeg’de, sahiplerinin özgürce paylaştığı {{total}} çalışma var. Teşekkürler.",
    usedUnder: "{{license}} lisansıyla kullanılıyor",
    tour: {
      summary: {
        title: "Emeği geçenler",
        message: "Bu projeler telefonundaki uygulamanın bir parçası.",
      },
      credit: {
        title: "Lisansı oku",
        message: "Kaynağını ve koşullarını görmek için bir ada dokun.",
      },
    },
  },
};
