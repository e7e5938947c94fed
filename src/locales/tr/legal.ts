import type * as en from "../en";

export const legal: typeof en.legal = {
  privacy: {
    title: "Gizlilik",
    headline: "Truepeg hiçbir veri toplamaz",
    summary: "Hesap yok, sunucu yok, reklam yok, takip yok.",
    sections: [
      {
        heading: "Ses",
        body: "Mikrofon ya da ses kartın yalnızca dinleyen bir ekran açıkken çalışır. Ses telefonunun belleğinde incelenir; asla kaydedilmez ve gönderilmez.",
      },
      {
        heading: "Kamera",
        body: "Kamera yalnızca sap ölçerken çalışır. Görüntüler telefonunun belleğinde incelenir; asla kaydedilmez ve gönderilmez.",
      },
      {
        heading: "Girdiğin bilgiler",
        body: "Gitarların, ayar günlüğün, şarkı listelerin, çalışma günlerin ve ayarların bu telefonda saklanır. Telefonunun kendi yedeklemesini kullanıyorsan bunlar da yedeğe girer. Hatırlatıcılar da telefonda kurulur.",
      },
      {
        heading: "Satın almalar",
        body: "Ödemeni App Store ya da Google Play, kendi gizlilik politikasına göre alır. Truepeg mağazaya fiyatları ve hangi plana sahip olduğunu sorar. Adını ya da kartını hiç görmez.",
      },
      {
        heading: "Kontrol sende",
        body: "Verdiğin her izni telefonunun ayarlarından geri alabilirsin. Uygulamayı silince verileri de telefondan silinir.",
      },
    ],
  },
  terms: {
    title: "Koşullar",
    headline: "Akort ücretsiz, Pro sana kalmış",
    summary:
      "Abonelikler sen iptal edene kadar yenilenir. Ömür boyu plan bir kez ödenir. Verilerin her durumda senindir.",
    sections: [
      {
        heading: "Abonelikler",
        body: "Aylık ve yıllık planların ücreti, satın almadan önce gösterilen fiyatla App Store ya da Google Play hesabından alınır. Dönem bitmeden en az 24 saat önce iptal etmezsen plan aynı süre için yenilenir.",
      },
      {
        heading: "İptal ve iade",
        body: "Mağaza hesabından iptal edebilirsin; Aboneliğim ekranı seni oraya götürür. Pro, ödediğin dönemin sonuna kadar açık kalır. Uygulamayı silmek planı iptal etmez. İadeleri mağaza yapar.",
      },
      {
        heading: "Ömür boyu",
        body: "Ömür boyu plan tek ödemedir ve yenilenmez. Satın aldığın günden itibaren 2 yıl garantilidir. Bu en kısa süredir: Pro o tarihte kapanmaz. Bu planı almak, süren bir aboneliğini iptal etmez.",
      },
      {
        heading: "Pro bittiğinde",
        body: "Pro araçları kilitlenir, kaydettiğin her şey kalır. Mağazaya ulaşılamazsa Pro, son doğrulamadan sonra 7 gün daha çalışır.",
      },
      {
        heading: "Ayar önerileri",
        body: "Ölçümler ve öneriler tahmindir; çalgında yaptığın ayarların sorumluluğu sana aittir. Küçük adımlarla ilerle, sap çubuğunu asla zorlama, emin değilsen bir ustaya danış. Fazla gerilen tel kopabilir.",
      },
      {
        heading: "Hakların",
        body: "Truepeg’i indirdiğin mağazanın standart koşulları da geçerlidir. Buradaki hiçbir madde tüketici haklarını sınırlamaz.",
      },
    ],
  },
  tour: {
    summary: { title: "Kısaca", message: "Bu kart bütün sayfayı özetler." },
    details: { title: "Ayrıntılar", message: "Her maddeyi sade bir dille okumak için kaydır." },
  },
};
