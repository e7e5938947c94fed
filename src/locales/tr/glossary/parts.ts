import type * as en from "../../en/glossary/parts";

export const parts: typeof en.parts = {
  headstock: {
    name: "Burguluk",
    summary: "Sapın burguları taşıyan ucu",
    detail: "Teller üst eşikten geçip burada burgulara sarılır. Gitarda buna kafa da denir.",
  },
  peg: {
    name: "Burgu",
    summary: "Teli akort etmek için çevirdiğin parça",
    detail:
      "Akort kulağı da denir. Telin sarıldığı mili, klasik gitarda makarayı döndürür. Kilitli burgular teli sıkıştırır; neredeyse hiç sarmak gerekmez.",
  },
  nut: {
    name: "Üst eşik",
    summary: "Klavyenin başındaki yuvalı parça",
    detail:
      "Yuvaları tellerin aralığını ve 1. perdeden yüksekliğini belirler. Yuva yüksekse ilk perdeler tiz çıkar, fazla derinse boş tel cızırdar.",
  },
  neck: {
    name: "Sap",
    summary: "Elinle kavradığın uzun bölüm",
    detail:
      "Klavyeyi taşır ve tellerin çekişiyle hafifçe kavislenir. Ahşap nemle çalıştığı için sap mevsimden mevsime değişebilir.",
  },
  fretboard: {
    name: "Klavye",
    summary: "Sapın tellere bastığın ön yüzü",
    detail:
      "Tuşe de denir. Üzerindeki noktalar perdeleri saymanı kolaylaştırır; çift nokta genellikle 12. perdeyi gösterir.",
  },
  fret: {
    name: "Perde",
    summary: "Sapın üzerindeki enine metal şerit",
    detail:
      "Tele perdenin hemen arkasından basınca tel oradan titreşir. Perdeler üst eşikten sayılır ve gitarda her biri yarım ses tizdir. Perdesiz çalgılarda bulunmaz.",
  },
  trussRod: {
    name: "Sap çubuğu",
    summary: "Sapın içinde, eğimi ayarlayan çelik çubuk",
    detail:
      "Ayar somununu sıkınca sap düzleşir, gevşetince eğim artar. En çok çeyrek tur çevir, akort et ve ölç. Asla zorlama.",
  },
  body: {
    name: "Gövde",
    summary: "Köprüyü taşıyan geniş bölüm",
    detail:
      "Akustik gitarın gövdesi boştur; sesi ön kapağı (göğsü) yayar. Strat, Tele ve Les Paul gibi elektroların gövdesi doludur ve manyetik gerektirir.",
  },
  pickup: {
    name: "Manyetik",
    summary: "Telin titreşimini elektrik sinyaline çevirir",
    detail:
      "Çelik tellerin altındaki mıknatıs ve bobinden oluşur. Sap manyetiği sıcak, köprü manyetiği parlak duyulur. Tele yaklaştıkça o telin sesi gürleşir.",
  },
  pickguard: {
    name: "Pena koruyucu",
    summary: "Gövdeyi pena çiziklerinden koruyan plaka",
    detail:
      "Strat’ta manyetikler yükseklik vidalarıyla bu plakaya asılıdır. Les Paul’de ise her manyetik kendi plastik çerçevesine asılır.",
  },
  bridge: {
    name: "Köprü",
    summary: "Tellerin gövdeyle buluştuğu yer",
    detail:
      "Eşikleri taşır ve titreşimi gövdeye iletir. Sabit köprü yerinden oynamaz, tremolo ise hareket eder.",
  },
  saddle: {
    name: "Eşik",
    summary: "Telin köprüde oturduğu nokta",
    detail:
      "Konumu telin boyunu, dolayısıyla entonasyonu; yüksekliği de tel yüksekliğini belirler. Çoğu elektroda her telin ayrı eşiği, akustikte tek parça bir eşik vardır.",
  },
  tremolo: {
    name: "Tremolo",
    summary: "Oynayarak sesi büken köprü",
    detail:
      "Bir kolla hareket ettirilir. Tellerin çekişini yaylar dengeler; bu yüzden yüzer tremoloda bir teli akort etmek ötekileri de kaydırır.",
  },
  lockingTremolo: {
    name: "Kilitli tremolo",
    summary: "Teli iki ucundan kilitleyen tremolo",
    detail:
      "En bilineni, Superstrat’larda sık görülen Floyd Rose’dur. Üst eşikteki ve köprüdeki kilitler akordu korur. Üst eşik kilitliyken yalnızca ince ayar vidalarını kullan.",
  },
  fineTuner: {
    name: "İnce ayar vidası",
    summary: "Son birkaç sent için küçük vida",
    detail:
      "Kilitli tremoloda ve kemanın kuyruğunda (fiks) bulunur. Hareket payı azdır; burgularla akort etmeden önce orta konuma getir.",
  },
  tuneOMatic: {
    name: "Tune-o-matic",
    summary: "Les Paul’deki gibi iki ayaklı köprü",
    detail:
      "Ayaklardaki tekerlek ya da vida bütün tellerin yüksekliğini birlikte ayarlar. Entonasyon için her eşiğin ayrı vidası vardır.",
  },
  archtop: {
    name: "Caz gitarı (archtop)",
    summary: "Kapağı bombeli, gövdesi boş gitar",
    detail:
      "Köprüsü çoğunlukla serbesttir; onu yalnızca teller tutar. Yerinden kaymaması için telleri tek tek değiştir.",
  },
  tailpiece: {
    name: "Tel tutucu",
    summary: "Telleri köprünün gerisinde tutar",
    detail:
      "Kuyruk da denir. Les Paul’de, caz gitarında, kemanda ve mandolinde bulunur. Bazıları bütün teller sökülünce yerinden düşer.",
  },
  bridgePin: {
    name: "Köprü pimi",
    summary: "Akustik gitarda teli köprüde tutar",
    detail:
      "Telin topuzunu yana iter; topuz da kapağın altına takılır. Oturması için başparmakla bastırmak yeter.",
  },
  tieBlock: {
    name: "Düğüm bloğu",
    summary: "Klasik gitar köprüsünde tellerin düğümlendiği yer",
    detail:
      "Tel bloktaki delikten geçer ve kendi altından dolanır. Düğümü telin kendi gerginliği tutar.",
  },
};
