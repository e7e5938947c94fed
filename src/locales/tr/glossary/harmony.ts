import type * as en from "../../en/glossary/harmony";

export const harmony: typeof en.harmony = {
  chord: {
    name: "Akor",
    summary: "Birlikte çalınan birkaç ses",
    detail:
      "En yalını üç seslidir: kök, üçlü ve beşli. Akorun adı kök sesiyle türünden oluşur; Am, La minör demektir.",
  },
  chordDiagram: {
    name: "Akor şeması",
    summary: "Parmakların nereye basacağını gösteren çizim",
    detail:
      "Uzun çizgiler tellerdir ve 1. tel en üsttedir; kalın çizgi üst eşiktir. Parmaklar işaretten serçeye 1’den 4’e sayılır. Halka boş tel, çarpı çalınmayan teldir.",
  },
  barre: {
    name: "Bare",
    summary: "Tek parmakla birkaç tele basmak",
    detail:
      "Parmağını perde demirinin hemen arkasına düz yatır. Boş teli olmayan bareli akor sap boyunca kaydırılabilir: Fa’yı iki perde ilerletince Sol olur.",
  },
  voicing: {
    name: "Akor pozisyonu",
    summary: "Bir akoru basmanın yollarından biri",
    detail:
      "Aynı akor sapın farklı yerlerinde, sesleri başka sırayla basılabilir. Çok sesli akorlarda çoğu kez beşli, dört telde kök ses bile atlanır.",
  },
  root: {
    name: "Kök ses",
    summary: "Akorun ya da dizinin üzerine kurulduğu ses",
    detail:
      "Akora adını verir: Do majörün de Do minörün de kökü Do’dur. Öteki sesler ona uzaklıklarına göre numaralanır.",
  },
  interval: {
    name: "Aralık",
    summary: "İki ses arasındaki uzaklık",
    detail:
      "İki ucu da katarak nota adlarını say: Do ile Mi arası üçlü, Do ile Sol arası beşlidir.",
  },
  third: {
    name: "Üçlü",
    summary: "Akoru majör ya da minör yapan aralık",
    detail:
      "Büyük üçlü dört yarım sestir: Do ile Mi gibi. Küçük üçlü üç yarım sestir, Do ile Mi♭ gibi, ve ♭3 diye yazılır.",
  },
  fifth: {
    name: "Beşli",
    summary: "Yedi yarım ses: Do ile Sol gibi",
    detail:
      "Oktavdan sonra en uyumlu aralıktır. Keman ve mandolin beşlilerle akort edilir. Bas gitar ise beş yarım seslik dörtlülerle akort edilir.",
  },
  major: {
    name: "Majör",
    summary: "Parlak duyulan akor ya da dizi",
    detail:
      "Majör akor kök, büyük üçlü ve beşliden oluşur: Do, Mi, Sol. Nota adının yanında ek yoksa akor majördür.",
  },
  minor: {
    name: "Minör",
    summary: "Daha hüzünlü duyulan akor ya da dizi",
    detail:
      "Majör akorun üçlüsünü yarım ses indirince minör olur: Do, Mi♭, Sol. Cm’deki gibi küçük m ile yazılır.",
  },
  seventh: {
    name: "Yedili akor",
    summary: "Üç sesli akorun üstüne bir ses daha",
    detail:
      "Dominant yedili C7, Do majöre Si♭ ekler ve çözülmek ister. Cmaj7, Si ekler ve yumuşak duyulur. Cm7, Si♭ eklenmiş Do minördür.",
  },
  suspendedChord: {
    name: "Sus akoru",
    summary: "Üçlüsü başka sesle değişen akor",
    detail:
      "Üçlünün yerini sus2’de ikili, sus4’te dörtlü alır. Ne majör ne minör olduğundan askıda kalmış gibi duyulur.",
  },
  diminishedChord: {
    name: "Eksik akor",
    summary: "Beşlisi pesleşmiş minör akor",
    detail:
      "Cdim ya da C°, Do, Mi♭ ve Sol♭ seslerinden oluşur. Gergin duyulur ve çoğunlukla başka bir akora bağlanır. Si♭ eklenince yarım eksik (Cm7♭5) olur.",
  },
  augmentedChord: {
    name: "Artık akor",
    summary: "Beşlisi tizleşmiş majör akor",
    detail:
      "Caug ya da C+, Do, Mi ve Sol♯ seslerinden oluşur. Kararsız duyulur; daha çok iki akor arasında geçiş için çalınır.",
  },
  extendedChord: {
    name: "Genişletilmiş akor",
    summary: "9’lu, 11’li ya da 13’lü eklenmiş yedili akor",
    detail:
      "Sayılar oktavdan sonra da sürer; Do’nun dokuzlusu Re’dir. Cadd9 ve C6 gibi ek sesli akorlarda ise yedili bulunmaz.",
  },
  alteredChord: {
    name: "Altere akor",
    summary: "Bir sesi yarım ses kaydırılmış akor",
    detail:
      "Hangi ses olduğunu adı söyler: E7♯9’da dokuzlu tizleşir, C7♭5’te beşli pesleşir. Cazda ve blues’da gerilim yaratır.",
  },
  powerChord: {
    name: "Power akor",
    summary: "Yalnızca kök ses ve beşlisi",
    detail:
      "E5’teki gibi 5 ile yazılır. Üçlüsü olmadığı için ne majör ne minördür ve distorsiyonla bile net duyulur.",
  },
  slashChord: {
    name: "Bası farklı akor",
    summary: "En kalın sesi kökü olmayan akor",
    detail:
      "C/G, en kalın sesi Sol olan Do majördür. Bu ses akorun kendi seslerindense buna çevrim denir. Ukulelede çizgiden önceki akoru çalman yeter.",
  },
  scale: {
    name: "Dizi (gam)",
    summary: "Bir oktav içinde sıralanan sesler",
    detail:
      "Ezgiler ve akorlar dizinin basamaklarından kurulur. Do majör dizisi piyanonun beyaz tuşlarıdır: Do Re Mi Fa Sol La Si.",
  },
  key: {
    name: "Ton",
    summary: "Şarkının ana sesi ve dizisi",
    detail:
      "Sol majör tonundaki şarkı çoğunlukla o diziyi kullanır ve Sol’e varınca bitmiş duyulur. Bu ana sese eksen (tonik) denir.",
  },
  accidental: {
    name: "Değiştirme işareti",
    summary: "Notayı tizleştiren ya da pesleştiren işaret",
    detail:
      "♯ yarım ses tizleştirir, ♭ pesleştirir. Gitarda La♯ ile Si♭ aynı perdenin iki adıdır. Makam müziğinde daha küçük aralıklar için başka işaretler de vardır.",
  },
  solfege: {
    name: "Solfej adları",
    summary: "Notaları Do, Re, Mi diye adlandırmak",
    detail:
      "Do Re Mi Fa Sol La Si, harflerle C D E F G A B’dir. Alman sisteminde Si’ye “H”, Si♭’e “B” denir. Hangisini göreceğini Ayarlar’dan seçersin.",
  },
};
