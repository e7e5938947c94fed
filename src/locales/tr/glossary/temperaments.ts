import type * as en from "../../en/glossary/temperaments";

export const temperaments: typeof en.temperaments = {
  temperament: {
    name: "Tamperaman",
    summary: "On iki sesi oktava yerleştirme yolu",
    detail:
      "On iki sabit sesle bütün aralıklar saf olamaz. Hangilerinin tampere edileceğini, yani biraz kaydırılacağını ses sistemi belirler. Emin değilsen eşit olanı kullan.",
  },
  equalTemperament: {
    name: "Eşit tamperaman",
    summary: "Birbirine tam eşit on iki yarım ses",
    detail:
      "Günümüzün standardıdır; gitarın perdeleri buna göre dizilir. Her ton aynı tınlar. Beşlileri safa çok yakın, büyük üçlüleri 14 sent geniştir.",
  },
  pureInterval: {
    name: "Saf (doğal) aralık",
    summary: "Dalgalanmadan kaynaşan iki ses",
    detail:
      "Frekansları basit bir orandadır: oktavda 2’ye 1, beşlide 3’e 2, büyük üçlüde 5’e 4. Bundan biraz küçük olan aralığa dar denir.",
  },
  justIntonation: {
    name: "Doğal entonasyon",
    summary: "Saf aralıklarla kurulan akort",
    detail:
      "Tek bir tonun ana akorları hiç dalgalanmaz, uzak tonlar ise falsolu duyulur. Şarkıcılar ve yaylı çalanlar kulakla buna yaklaşır.",
  },
  pythagorean: {
    name: "Pisagor akordu",
    summary: "Saf beşlilerle kurulan akort",
    detail: "Büyük üçlüleri geniş ve parlaktır. Orta Çağ müziğine ve kemanın boş tellerine uyar.",
  },
  meantone: {
    name: "Ortaton",
    summary: "Daha tatlı üçlüler için daraltılmış beşliler",
    detail:
      "Rönesans’ta ve erken Barok’ta klavyeli çalgıların yaygın akorduydu. 1/4 koma ortatonda sık kullanılan büyük üçlüler saftır, birkaç ton ise kullanılamaz.",
  },
  wellTemperament: {
    name: "İyi tamperaman",
    summary: "Her ton çalınabilir, her birinin rengi ayrıdır",
    detail:
      "Sık kullanılan tonlar sakin, uzak tonlar daha gergin duyulur. Werckmeister, Kirnberger, Vallotti, Young, Kellner ve Neidhardt sistemleri bu türdendir.",
  },
  wolf: {
    name: "Kurt beşlisi",
    summary: "Belirgin biçimde falsolu kalan tek beşli",
    detail:
      "Ortaton ve Pisagor akortları artan farkı az kullanılan bir beşliye yığar. Bu beşli öyle dalgalanır ki uluyor gibi duyulur.",
  },
  makam: {
    name: "Makam",
    summary: "Kendine özgü seyri olan dizi",
    detail:
      "Türk ve Arap müziğinde Rast ya da Hicaz gibi bir makam perdeleri, ezginin seyrini ve nerede karar vereceğini belirler. Birçok perdesi piyano tuşlarının arasına düşer.",
  },
  perde: {
    name: "Perde (makamda)",
    summary: "Türk müziğinde adı olan ses",
    detail:
      "Rast, Dügâh, Segâh ve Neva birer perdedir. Ad, sesin ötekiler arasındaki yerini söyler; hangi frekansta duyulacağını ahenk belirler.",
  },
  comma: {
    name: "Koma",
    summary: "Yarım sesin yaklaşık dörtte biri kadar aralık",
    detail:
      "Türk müziği kuramında tam ses 9, oktav 53 komadır; bir koma 22,6 sent eder. Tamperamanlarda ise saf aralıklardan artan küçük farka denir.",
  },
  quarterTone: {
    name: "Çeyrek ses",
    summary: "Yarım sesin yarısı, yani 50 sent",
    detail:
      "Arap müziği bir oktavda 24 çeyrek sesle yazılır. Yarım bemol ve yarım diyez notayı bir çeyrek ses kaydırır. İcracılar bu sesleri kulakla inceltip kalınlaştırır.",
  },
  karar: {
    name: "Karar",
    summary: "Makamın bittiği perde",
    detail:
      "Durak da denir; ezginin dönüp dinlendiği sestir. Rast makamı Rast perdesinde, Uşşak ve Hicaz Dügâh’ta karar verir.",
  },
  guclu: {
    name: "Güçlü (gammaz)",
    summary: "Makamın karardan sonra en önemli perdesi",
    detail:
      "Ezgi onun çevresinde dolaşır ve üzerinde yarım karar yapar. Çoğunlukla dizinin dördüncü ya da beşinci derecesidir.",
  },
  ahenk: {
    name: "Ahenk",
    summary: "Türk müziğinin hangi sesten çalındığı",
    detail:
      "Aynı nota daha tiz ya da pes çalınabilir; her düzey adını bir ney boyundan alır. Rast perdesi Bolahenk’te piyanonun Re’si, Mansur’da Sol’ü olarak duyulur.",
  },
};
