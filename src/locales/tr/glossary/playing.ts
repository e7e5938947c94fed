import type * as en from "../../en/glossary/playing";

export const playing: typeof en.playing = {
  pluck: {
    name: "Tek tel çalmak",
    summary: "Bir teli parmakla ya da penayla seslendirmek",
    detail:
      "Sert çalınan tel önce biraz tiz çıkar, sonra oturur. Akort ederken orta güçte çal ve sesi çınlamaya bırak.",
  },
  strum: {
    name: "Tellere vurmak",
    summary: "Birkaç teli tek hareketle çalmak",
    detail:
      "Akorlar çoğunlukla böyle çalınır. Toplu akortta boş tellere bir kez vurman, hangilerinin kaçtığını görmeye yeter.",
  },
  muting: {
    name: "Susturmak",
    summary: "Çınlamasın diye tele dokunmak",
    detail:
      "Parmağını bastırmadan telin üstüne koy. Akor şemasında çarpıyla gösterilen telleri sustur ya da çalma.",
  },
  drone: {
    name: "Dem sesi",
    summary: "Üzerine çalıp söylediğin sürekli ses",
    detail:
      "Çaldığın tonun karar sesine ayarla. Falsolu bastığın her sesi onun yanında hemen duyarsın.",
  },
  toneGenerator: {
    name: "Ton üreteci",
    summary: "Örnek alman için tam doğru notayı çalar",
    detail: "Diyapazon gibi kullan: dinle, telini çal ve iki ses birleşene kadar burguyu çevir.",
  },
  setlist: {
    name: "Set listesi",
    summary: "Bir konserin sırayla şarkıları",
    detail:
      "Truepeg’de her şarkı kendi akordunu ve kaposunu saklar. Sahne Modu, uzaktan okunan bir akort ekranıyla seti şarkı şarkı ilerletir.",
  },
  encore: {
    name: "Bis",
    summary: "Set bittikten sonra çalınan ek şarkı",
    detail:
      "Dinleyici seni sahneye geri çağırınca çalarsın. Daha önce çaldığın bir şarkı da olabilir.",
  },
  pageTurner: {
    name: "Sayfa çevirme pedalı",
    summary: "Telefon için ayak düğmesi",
    detail:
      "Bluetooth ile bağlanır ve birkaç tuşlu bir klavye gibi çalışır. Ellerin çalgıdayken şarkı değiştirmeni sağlar.",
  },
  audioInterface: {
    name: "Ses kartı",
    summary: "Gitarın kablosunu telefona bağlar",
    detail:
      "Çoğu USB ya da Lightning ile takılır. Bu girişle akort aleti odanın gürültüsünü değil, doğrudan manyetikleri duyar.",
  },
  wirelessReceiver: {
    name: "Kablosuz alıcı",
    summary: "Sesini kablo olmadan telefona getirir",
    detail:
      "Çalgıya ya da mikrofona takılan verici sesi ona radyo dalgasıyla gönderir. Telefona takılan USB alıcı, ses kartı gibi çalışır.",
  },
  amp: {
    name: "Amfi",
    summary: "Elektro gitarın sesini yükseltir",
    detail:
      "Amplifikatörün kısaltmasıdır. Temiz amfi sese distorsiyon ya da efekt katmaz; akort aleti seni en iyi böyle duyar.",
  },
  effects: {
    name: "Efekt",
    summary: "Sesi değiştiren pedal ya da amfi ayarı",
    detail:
      "Distorsiyon sesi kirletir, reverb yankı katar, chorus dalgalandırır. Sesin tizliğini ve düzeyini bulandırdıkları için akort ederken ve ölçerken hepsini kapat.",
  },
  gain: {
    name: "Kazanç (gain)",
    summary: "Girişin sinyali ne kadar yükselttiği",
    detail:
      "Ses seviyesini belirler. Az olursa nota gürültüde kaybolur, fazla olursa ses kırpılır.",
  },
  clipping: {
    name: "Kırpılma",
    summary: "Fazla güçlü sinyalin bozulması",
    detail:
      "Dalganın tepeleri kesilir ve seviyesi ölçülemez olur. Kazancı kıs ya da mikrofondan uzaklaş.",
  },
  decibel: {
    name: "Desibel (dB)",
    summary: "Ses düzeyi farkının birimi",
    detail:
      "1\u00a0dB zor fark edilir, 3\u00a0dB açıkça duyulur, 10\u00a0dB yaklaşık iki kat gür gelir.",
  },
  hum: {
    name: "Şebeke uğultusu",
    summary: "Elektrik şebekesinden gelen sürekli pes gürültü",
    detail:
      "Manyetikler ve kablolar onu 50 ya da 60\u00a0Hz’de kapar. Şarj aletlerinden, lambalardan ve ekranlardan uzaklaşmak çoğu kez azaltır.",
  },
};
