import type * as en from "../en";

export const neck: typeof en.neck = {
  fret: "{{fret}}. perde",
  distance: { metric: "{{value}} cm", imperial: "{{value}} inç" },
  guide: {
    title: "Şöyle yerleştir",
    topView: "Üstten",
    sideView: "Yandan",
    backdrop: "Aydınlık ve düz",
    lean: "Lens 6° yukarı bakar",
    steps: {
      guitar: {
        title: "Gitarı sırtüstü yatır",
        message: "Akortlu olsun, en kalın tel sana baksın, sapa hiçbir şey değmesin.",
      },
      light: {
        title: "Sapın arkasına aydınlık bir fon koy",
        message: "Işık vuran beyaz kâğıt, duvar ya da pencere. Sap gölgede kalsın.",
      },
      phone: {
        title: "Telefonu uzun kenarına oturt",
        message:
          "6. perdeden {{distance}} uzakta bir kupaya yasla. Lens klavyenin iki parmak altında olsun.",
      },
    },
    retune: {
      title: "Önce yeniden akort et",
      message: "Sonra sapın oturması için birkaç dakika bekle.",
    },
    denied: {
      title: "Kamera kapalı",
      message:
        "Fotoğraftan ölçmek için telefonunun ayarlarından izin ver. Hiçbir fotoğraf kaydedilmez.",
    },
    openTuner: "Akort et",
    openCamera: "Kamerayı aç",
    typeValue: "Sentil değeri yaz",
    tour: {
      setup: {
        title: "Eğim, sapın hafif kavisidir",
        message: "Fazlası tellere basmayı zorlaştırır, azı cızırtı yapar.",
      },
      camera: {
        title: "İki fotoğrafla ölçülür",
        message: "Fotoğraflar telefonunda incelenir; kaydedilmez ve gönderilmez.",
      },
      feelerGauge: {
        title: "Sentilin var mı?",
        message: "Ölçtüğün değeri yaz, aynı önerileri al.",
      },
    },
  },
  camera: {
    pictureNumber: "Fotoğraf {{number}} / 2",
    hints: {
      picture1: "Teller şeritte, 1. ve 12. perde işaretlere yakın olsun",
      picture2: "Telefonun altına bir dergi koy ve yeniden hizala",
      countdown: "Telleri sustur ve telefonu bırak",
    },
    takePicture: "Fotoğrafı çek",
    tilt: {
      level: "Dengede",
      notOnLongEdge: "Telefonu uzun kenarına oturt",
      rolled: "Uzun kenarı düzle",
      pitchTooLow: "Gitardan geriye doğru yatır",
      pitchTooHigh: "Biraz daha dikleştir",
    },
    tour: {
      level: {
        title: "Noktayı ortala",
        message: "Nokta halkanın içinde durana kadar telefonu geriye yatır.",
      },
      band: {
        title: "Teller şeritte olsun",
        message: "Yüksekliği, telefonun ya da gitar gövdesinin altına kitap koyarak ayarla.",
      },
      shutter: {
        title: "İki saniyelik sayaç",
        message: "Çekimden önce telefonun sallanması durur.",
      },
    },
  },
  markers: {
    title: "İşaretleri 1. ve 12. perdeye sürükle",
    marker: "{{fret}}. perde işareti",
    hints: {
      fret1: "1. perde: üst eşikten sonraki ilk perde",
      fret12: "12. perde: çift noktadan hemen sonra",
    },
    retake: "Yeniden çek",
    measure: "Ölç",
    tour: {
      strip: {
        title: "İki perdeyi işaretle",
        message: "Aralarındaki mesafe bütün fotoğrafın cetvelidir.",
      },
      magnifiers: {
        title: "Yakından bak",
        message: "Çizginin perdenin üstünde ya da dibinde olması yeter.",
      },
    },
  },
  problems: {
    elevationOutOfRange: {
      title: "Telefonun yüksekliğini değiştir",
      message: "Lens klavyenin yaklaşık iki parmak altında, teller de şeritte olmalı.",
    },
    underexposed: {
      title: "Sapın arkasına aydınlık bir fon koy",
      message: "Fotoğraf çok karanlık. Beyaz kâğıda lamba tut ya da pencereyi kullan.",
    },
    neckTooSmall: {
      title: "Telefonu yaklaştır",
      message: "1. ve 12. perde kılavuzlara yakın, işaretler de üzerlerinde olmalı.",
    },
    stringNotDetected: {
      title: "Telleri şeride getir",
      message: "Teller bütün sap boyunca düz ve aydınlık bir fonun önünde seçilmeli.",
    },
    fretsNotDetected: {
      title: "İşaretleri kontrol et",
      message: "İşaretler 1. ve 12. perdede olmalı, 14. perde de fotoğrafta görünmeli.",
    },
    blurred: {
      title: "Hiçbir şey kıpırdamasın",
      message: "Tel bulanık çıktı. Teli sustur, telefonu sağlam yasla ve netlemesini bekle.",
    },
    lowContrast: {
      title: "Sap gölgede kalsın",
      message: "Önündeki ve üstündeki ışıkları kapat, yalnızca fonu aydınlat.",
    },
    lowFitConfidence: {
      title: "Telefonu biraz yükselt ya da alçalt",
      message: "Bu yükseklikten öteki teller perdelerin tepesini örtüyor.",
    },
    picturesDisagree: {
      title: "Bir fotoğraf daha",
      message: "Son ikisi farklı sonuç verdi. Telefonun yüksekliğini biraz değiştirip yeniden çek.",
    },
    cameraFailed: {
      title: "Kamera yanıt vermiyor",
      message: "Kamerayı kullanan başka uygulama varsa kapat ve yeniden dene.",
    },
  },
  takeAnother: "Yeni fotoğraf çek",
  discard: { title: "Bu ölçüm silinsin mi?", message: "Henüz kaydedilmedi." },
  moveMarkers: "İşaretleri taşı",
  feelerGauge: {
    title: "Sentil",
    instructions:
      "1. perdeye kapo tak, en kalın tele 14. perdede bas. 7. perdenin üstünden teli kaldırmadan geçen en kalın yaprağı bul.",
    capo: "Kapo: 1",
    blade: "Sentil: 7",
    finger: "Parmak: 14",
    relief: "7. perdedeki boşluk",
    reliefHint: "Tel perdeye değiyorsa 0 yaz.",
    heightHint: "İsteğe bağlı. Tel boştayken ölç.",
    submit: "Sonucu göster",
  },
  result: {
    shapes: {
      concave: "İçbükey",
      straight: "Düz",
      convex: "Dışbükey",
      straightOrConvex: "Düz ya da dışbükey",
    },
    verdicts: {
      onTarget: "hedefte",
      nearTarget: "hedefe yakın",
      aboveTarget: "gereğinden fazla",
      belowTarget: "daha çok eğim gerek",
    },
    target: "Hedef {{minimum}}–{{maximum}}",
    stringHeight: "12. perdede tel yüksekliği",
    previous: "Önceki ölçüm",
    lastMeasured: "Son ölçüm, {{date}}",
    turnsSince: "Aradaki tur",
    turnDirections: { none: "Çubuk çevrilmedi", tightened: "Sıkıldı", loosened: "Gevşetildi" },
    method: "Ölçüm yöntemi",
    methods: { camera: "Kamera (tahmini)", feelerGauge: "Sentil" },
    noPictureSaved: "Hiçbir fotoğraf kaydedilmedi.",
    measureAgain: "Yeniden ölç",
    tour: {
      relief: {
        title: "Sapının eğimi",
        message: "1. ve 14. perdeye basılıyken 7. perdedeki boşluk ve bu gitara uygun aralık.",
      },
      trussRod: {
        title: "Her seferinde çeyrek tur",
        message: "Her çevirişten sonra yeniden ölç; Truepeg bu sapın ne kadar oynadığını öğrenir.",
      },
    },
  },
  target: {
    title: "Hedef aralık",
    message:
      "Yumuşak çalana az, sert çalana çok eğim gerekir. Üreticiler çoğu kez son perdeye kadar ölçer; o değer 1,3–1,7 kat büyük çıkar.",
    minimum: "En az eğim",
    maximum: "En çok eğim",
    orderError: "En az eğimden büyük bir değer yaz.",
    reset: "Alışılmış aralığı kullan",
  },
  fit: {
    title: "Kameranın gördüğü",
    caption: "Kavis görünsün diye dikine uzatıldı. Alttaki çizgi perdelerin tepesine değmeli.",
    correctionHint: "Her halkayı kendi perdesinin tepesine sürükle.",
    correct: "Çizgiyi düzelt",
    reset: "Sıfırla",
    handle: "{{fret}}. perdedeki çizgi",
  },
  trussRod: {
    title: "Sap çubuğu",
    tighten: {
      title: "¼ tur sık",
      message: "Ayar somununa karşıdan bakarken saat yönünde. Direnirse dur.",
    },
    loosen: {
      title: "¼ tur gevşet",
      message: "Ayar somununa karşıdan bakarken saat yönünün tersine. Direnirse dur.",
    },
    onTarget: { title: "Olduğu gibi bırak", message: "Bu sapın eğimi tam yerinde." },
    nearTarget: {
      title: "Olduğu gibi bırak",
      message: "Hedefle aradaki fark, bu ölçümün ayırt edemeyeceği kadar küçük.",
    },
    noRod: {
      title: "Çevrilecek çubuk yok",
      message:
        "Bu gitarda ayarlı sap çubuğu yok. Cızırdıyor ya da zor çalınıyorsa bir ustaya göster.",
    },
    unresponsive: {
      title: "Dur ve bir ustaya göster",
      message: "Çubuğu çevirmek sapı gerektiği gibi oynatmıyor. Zorlamak zarar verebilir.",
    },
    turnLimit: {
      title: "Bugünlük bu kadar",
      message: "Tam bir tur oldu. Sap bir gece otursun; hâlâ düzelmediyse bir ustaya göster.",
    },
    outOfRange: {
      title: "Henüz çevirme",
      message:
        "Bu, iki tam turdan fazlasını gerektirir. Yeniden ölç; sonuç aynıysa bir ustaya göster.",
    },
    total_one: "Toplam yaklaşık {{count}} çeyrek tur. Çevir, akort et ve yeniden ölç.",
    total_other:
      "Toplam yaklaşık {{count}} çeyrek tur. Yalnızca birini çevir, akort et ve yeniden ölç.",
    smallTotal: "Bunun yarısı da yetebilir. Sonra akort et ve yeniden ölç.",
    unknownTotal:
      "Sentil ne kadar yol kaldığını gösteremez. Çeyrek tur çevir, akort et ve yeniden ölç.",
    rate: "Çeyrek tur bu sapı yaklaşık {{length}} oynatıyor.",
    slackenStrings: "Bas gitarda önce telleri gevşet.",
    technician: "Zorlamak gerekiyorsa ya da sap sık sık ayar istiyorsa bir ustaya göster.",
    confirmTurn: "Çevirdim",
  },
};
