import type * as en from "../../en/glossary/rhythm";

export const rhythm: typeof en.rhythm = {
  beat: {
    name: "Vuruş",
    summary: "Ayağınla eşlik ettiğin düzenli nabız",
    detail:
      "Vuruşlar yinelenen gruplar hâlinde, en çok da dörder dörder sayılır. Metronom her vuruşta bir kez tıklar.",
  },
  tempo: {
    name: "Tempo (BPM)",
    summary: "Vuruşların hızı",
    detail:
      "Dakikadaki vuruş sayısıyla ölçülür. 60\u00a0BPM saniyede bir, 120\u00a0BPM saniyede iki vuruştur.",
  },
  tempoMarking: {
    name: "Tempo terimi",
    summary: "Hızı anlatan İtalyanca sözcük",
    detail:
      "Yavaştan hızlıya: Grave, Largo, Larghetto, Adagio, Andante, Moderato, Allegro, Presto ve Prestissimo. Her biri kesin bir sayı değil, bir aralık ve bir karakterdir.",
  },
  metronome: {
    name: "Metronom",
    summary: "Eşliğinde çaldığın düzenli tık sesi",
    detail:
      "Nerede hızlanıp nerede geri kaldığını gösterir. Hatasız çalabileceğin kadar yavaş başla. Bir parçanın ayarlarını sonrası için kaydedebilirsin.",
  },
  bar: {
    name: "Ölçü",
    summary: "Vuruşlardan oluşan bir grup",
    detail:
      "“1, 2, 3, 4” diye sayıp başa döndüğünde bir ölçü geçmiştir. İlk vuruşu en güçlü olandır.",
  },
  timeSignature: {
    name: "Ölçü sayısı",
    summary: "Ölçünün nasıl sayıldığını gösteren iki sayı",
    detail:
      "Üstteki vuruş sayısını, alttaki vuruşun nota değerini verir. Vals 3/4’lüktür: her ölçüde üç dörtlük. 6/8, iki üçlü grup gibi hissedilir.",
  },
  additiveMeter: {
    name: "Aksak ölçü",
    summary: "İkili ve üçlü gruplardan kurulan ölçü",
    detail:
      "2+2+2+3 diye sayılan 9/8, Türk ve Balkan müziğinde çok yaygındır. Her grubun ilk vuruşu vurgulanır.",
  },
  accent: {
    name: "Vurgu",
    summary: "Daha güçlü çalınan vuruş",
    detail: "Ritme biçimini vurgular verir. Ölçünün ilk vuruşu genellikle vurguludur.",
  },
  noteValue: {
    name: "Nota değeri",
    summary: "Bir notanın ne kadar sürdüğü",
    detail:
      "Birlik nota 4/4’lük bir ölçüyü doldurur. İki ikiliğe, dört dörtlüğe, sekiz sekizliğe ya da on altı 16’lığa, oradan 32’lik ve 64’lüklere bölünür.",
  },
  subdivision: {
    name: "Alt bölüm",
    summary: "Her vuruşu eşit parçalara bölmek",
    detail:
      "İkiye bölerken “1 ve 2 ve” diye say. Aradaki tıklar yavaş tempoyu tutmayı çok kolaylaştırır.",
  },
  triplet: {
    name: "Üçleme",
    summary: "İki notanın süresine sığan üç eşit nota",
    detail:
      "Triole de denir. Her vuruşta “ke-le-bek” diyerek sayabilirsin. Blues ve shuffle ritimlerine salınımını üçlemeler verir.",
  },
  tapTempo: {
    name: "Vurarak tempo bulma",
    summary: "Şarkıyla birlikte vurup temposunu ölçmek",
    detail:
      "Şarkının her vuruşunda bir kez dokun; metronom o hızı alır. Ne kadar çok vurursan sonuç o kadar tutarlı olur.",
  },
  speedTrainer: {
    name: "Hız çalışması",
    summary: "Kendiliğinden hızlanan metronom",
    detail:
      "Rahat bir tempoda başlar ve birkaç ölçüde bir biraz hızlanır; çalmayı kesmeden hız kazanırsın.",
  },
};
