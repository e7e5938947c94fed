import type * as en from "../../en/glossary/strings";

export const strings: typeof en.strings = {
  gauge: {
    name: "Tel kalınlığı",
    summary: "Telin çapı",
    detail:
      "İnçin binde biriyle söylenir: 10’luk tel 0,010\u00a0inç, yaklaşık 0,25\u00a0mm’dir. Takım, 10–46 gibi en ince ve en kalın teliyle anılır. İnce tellere basmak ve onları bükmek daha kolaydır.",
  },
  tension: {
    name: "Tel gerilimi",
    summary: "Akortlu telin çekme kuvveti",
    detail:
      "Tel kalınlaştıkça, boyu uzadıkça ya da nota tizleştikçe gerilim artar. Azı teli gevşek bırakır ve cızırdatır. Fazlası sert gelir; teli koparabilir ya da gitarı zorlayabilir. Kilogram (kg) ya da libre (lb) ile ölçülür.",
  },
  scaleLength: {
    name: "Tel boyu",
    summary: "Boş telin titreşen uzunluğu",
    detail:
      "Üst eşikten 12. perdeye kadar ölç ve ikiyle çarp. Çoğu gitarda 628 ile 650\u00a0mm arasında, çoğu basta 864\u00a0mm’dir.",
  },
  woundString: {
    name: "Sarımlı tel",
    summary: "Üzerine ince tel sarılmış tel",
    detail:
      "Sarım, teli sertleştirmeden pes sesler için ağırlaştırır. Elektroda genellikle nikel, akustikte bronzdur. 26w’deki gibi w ile gösterilir.",
  },
  plainString: {
    name: "Düz tel",
    summary: "Sarımsız, tek parça tel",
    detail:
      "Gitarın en ince iki ya da üç teli düz çelik veya naylondur. Daha kolay kaydıkları için burguya daha çok tur sarılır.",
  },
  nylonString: {
    name: "Naylon tel",
    summary: "Klasik gitarın ve ukulelenin yumuşak teli",
    detail:
      "Naylon takım, akustiğin çelik takımının yaklaşık yarısı kadar çeker ve oturması günler sürer. Naylon için yapılmış çalgıya asla çelik tel takma.",
  },
  ballEnd: {
    name: "Topuz",
    summary: "Telin ucundaki küçük metal halka",
    detail: "Teli köprüye ya da tel tutucuya bağlar. Yerine oturmazsa tel sürekli pesleşir.",
  },
  course: {
    name: "Tel grubu",
    summary: "Tek tel gibi birlikte çalınan teller",
    detail:
      "12 telli gitarda altı çift, bağlamada üç grup vardır. Gruptaki teller aynı sese ya da oktavına çekilir. Akort ederken telleri tek tek çal.",
  },
  bassAndTreble: {
    name: "Bas ve tiz taraf",
    summary: "Kalın seslerin ve ince seslerin tarafı",
    detail:
      "Gitarın bas tarafında kalın, tiz tarafında ince teller bulunur. Teller tiz taraftan sayılır; 1. tel ince Mi’dir.",
  },
  restringing: {
    name: "Tel değişimi",
    summary: "Yeni tel takmak",
    detail:
      "Eski teller mat duyulur ve akort tutmaz. Düzenli çalınan bir takımın ömrü çoğu kez bir ila üç aydır. Yeni teller esneyip oturana kadar pesleşir.",
  },
  pegWinder: {
    name: "Sarma kolu",
    summary: "Burguyu hızlı çeviren kol",
    detail:
      "Burgunun kulağına geçer ve tel değiştirirken zaman kazandırır. Çoğunda köprü pimini çekmek için bir çentik bulunur.",
  },
};
