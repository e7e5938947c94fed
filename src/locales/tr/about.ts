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
      message: "Verilerine ne olduğu, Pro'nun nasıl ödendiği ve Truepeg'de kimlerin emeği olduğu.",
    },
  },
};
