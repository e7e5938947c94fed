import type * as en from "../../en/glossary/pitch";

export const pitch: typeof en.pitch = {
  pitch: {
    name: "Ses yüksekliği (tizlik)",
    summary: "Bir sesin ne kadar tiz ya da pes olduğu",
    detail:
      "Tel gerildikçe, kısaldıkça ya da inceldikçe sesi tizleşir. Akort etmek, telin sesini doğru notaya getirmektir.",
  },
  note: {
    name: "Nota",
    summary: "Adı olan bir ses",
    detail:
      "Notalar Do’dan Si’ye, harflerle C D E F G A B diye gider ve sonra yinelenir. Yanındaki sayı oktavı gösterir: gitarın en kalın teli Mi2, en incesi Mi4’tür.",
  },
  frequency: {
    name: "Frekans (Hz)",
    summary: "Saniyedeki titreşim sayısı",
    detail:
      "Birimi hertz, kısaca Hz’dir. Titreşim hızlandıkça ses tizleşir. Gitarın kalın Mi teli saniyede yaklaşık 82 kez titreşir.",
  },
  cent: {
    name: "Sent",
    summary: "Yarım sesin yüzde biri",
    detail:
      "Akort aleti sapmayı sentle gösterir: eksi pes, artı tiz demektir. Çoğu kulak yaklaşık 5 sente kadar sapmayı akortlu duyar. Hassas mod yarım senti hedefler.",
  },
  sharp: {
    name: "Tiz ve diyez (♯)",
    summary: "Olması gerekenden ince, ya da yarım ses yukarı",
    detail:
      "Tiz kalan tel notasının üstündedir; gevşetmen gerekir. Nota adının yanındaki diyez ise yarım ses yukarı demektir: Fa♯, Fa’nın bir perde ilerisindedir.",
  },
  flat: {
    name: "Pes ve bemol (♭)",
    summary: "Olması gerekenden kalın, ya da yarım ses aşağı",
    detail:
      "Pes kalan tel notasının altındadır; germen gerekir. Nota adının yanındaki bemol ise yarım ses aşağı demektir: Si♭, Si’nin bir perde gerisindedir.",
  },
  semitone: {
    name: "Yarım ses",
    summary: "Gitarda bir perdeden sonrakine olan adım",
    detail:
      "Piyanoda bir tuşla, siyah ya da beyaz, en yakın komşusu arasındaki uzaklıktır. On iki yarım ses bir oktav eder.",
  },
  wholeTone: {
    name: "Tam ses",
    summary: "İki yarım ses, gitarda iki perde",
    detail:
      "Do ile Re arası bir tam sestir. Bir tam ses pes akort etmek için her teli iki yarım ses indirirsin.",
  },
  octave: {
    name: "Oktav",
    summary: "Aynı notanın incesi ya da kalını",
    detail:
      "Bir oktav yukarıdaki ses iki kat hızlı titreşir ve aynı adı taşır. Gitarda 12. perde, boş telin bir oktav üstüdür.",
  },
  referencePitch: {
    name: "Referans frekansı",
    summary: "Bütün seslerin ona göre akort edildiği ses",
    detail:
      "Standart diyapazonda La4 (A4) 440\u00a0Hz’dir. Birçok orkestra 442, barok toplulukları çoğu kez 415 kullanır. Yalnızca birlikte çaldıklarına uymak için değiştir.",
  },
  tuning: {
    name: "Akort (düzen)",
    summary: "Boş tellerin verdiği notalar",
    detail:
      "Gitarın standart akordu kalından inceye Mi La Re Sol Si Mi’dir. DADGAD gibi başka dizilişlere alternatif akort, bağlamada ise düzen denir.",
  },
  dropTuning: {
    name: "Drop akort",
    summary: "En kalın tel bir tam ses iner",
    detail:
      "Drop D’de kalın Mi teli Re’ye iner, ötekiler değişmez. Böylece üç kalın tele tek parmakla basınca power akor çıkar. Drop C, aynı düzenin bir tam ses pesidir.",
  },
  openTuning: {
    name: "Açık akort",
    summary: "Boş teller bir akor verir",
    detail:
      "Açık Sol akordunda (Re Sol Re Sol Si Re) hiçbir perdeye basmadan Sol majör duyulur. Slide, blues ve folk çalanlar sık kullanır.",
  },
  reentrantTuning: {
    name: "Dönüşlü akort",
    summary: "Teller pesten tize sırayla gitmez",
    detail:
      "Standart ukulelede Sol teli yanındaki Do’dan daha tizdir; buna ince Sol (high G) denir. Kalın Sol (low G) akordunda bu tel bir oktav pestir.",
  },
  openString: {
    name: "Boş tel",
    summary: "Hiçbir perdeye basmadan çalınan tel",
    detail:
      "Üst eşikten köprüye kadar bütün boyuyla titreşir. Akort boş tellerle yapılır; akor şemasında boş tel halkayla gösterilir.",
  },
  unison: {
    name: "Ünison",
    summary: "Tam aynı sesi veren iki tel",
    detail:
      "Mandolinin ve udun tel çiftleri ünison akort edilir. İkisi tek tel gibi duyulup dalgalanma bitene kadar telleri tek tek akort et.",
  },
  beating: {
    name: "Vuru (dalgalanma)",
    summary: "Birbirine çok yakın iki sesin dalgalanması",
    detail:
      "Sesler yaklaştıkça dalgalanma yavaşlar, akort tutunca durur. Kulakla akort böyle yapılır.",
  },
  harmonic: {
    name: "Flajöle (doğuşkan)",
    summary: "Tele hafifçe dokununca çıkan çan gibi ses",
    detail:
      "Tele 12. perde demirinin tam üstünde bastırmadan dokun, çal ve parmağını çek. Tel iki yarım hâlinde titreşir ve bir oktav tiz duyulur. Bu doğuşkanlar (armonikler) her notanın içinde vardır.",
  },
  chromatic: {
    name: "Kromatik",
    summary: "On iki notanın hepsini kullanan",
    detail:
      "Kromatik akort aleti duyduğu sese en yakın notayı gösterir; bu yüzden her çalgıyla ve insan sesiyle çalışır. Hangi notayı aradığını senin bilmen gerekir.",
  },
  transposition: {
    name: "Transpoze (aktarım)",
    summary: "Bütün notaları aynı aralıkla kaydırmak",
    detail:
      "Şarkıyı ya da akordu, çoğu kez söyleyenin sesine uydurmak için tize veya pese taşır. Bazı üflemeliler aktarımlıdır: Si♭ trompette yazılı Do, Si♭ duyulur.",
  },
  capo: {
    name: "Kapo",
    summary: "Bütün telleri bir perdede tutan kelepçe",
    detail:
      "Her perde bütün telleri yarım ses tizleştirir; aynı akor kalıplarıyla daha tiz bir tondan çalarsın. Perde demirinin hemen arkasına tak ve akordu kontrol et.",
  },
};
