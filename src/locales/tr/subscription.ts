import type * as en from "../en";

export const subscription: typeof en.subscription = {
  title: "Aboneliğim",
  getPro: "Truepeg Pro’ya geç",
  seePlans: "Pro planlarını gör",
  switchToYearly: "Yıllık plana geç",
  switch: "Değiştir",
  buy: "Satın al",
  prices: { yearly: "Her yıl {{price}}", lifetime: "Bir kez {{price}}" },
  manage: "Aboneliği yönet",
  restore: "Satın alımları geri yükle",
  currentPlan: "Planın",
  changePlan: "Planı değiştir",
  included: "Planında olanlar",
  offered: "Pro ile",
  free: "Ücretsiz",
  status: {
    active: "Etkin",
    ending: "İptal edildi",
    offline: "Çevrimdışı",
    locked: "Kilitli",
    lapsed: "Pro sona erdi",
  },
  details: {
    free: "Akort, metronom, akorlar ve gitarların. Reklam yok, takip yok.",
    lapsed: "{{plan}} planın sona erdi. Kaydettiğin her şey duruyor ve Pro ile yeniden açılır.",
    renewsOn: "{{date}} tarihinde yenilenir",
    endsOn: "{{date}} tarihine kadar ödendi, yenilenmeyecek",
    ends: "Ödediğin dönemin sonunda biter",
    guaranteedUntil: "{{date}} tarihine kadar garantili. Planın bu tarihten sonra da sürer.",
  },
  offline: {
    title_one: "Çevrimdışı {{count}} günün kaldı",
    title_other: "Çevrimdışı {{count}} günün kaldı",
    message: "Mağazaya ulaşılamıyor. Pro’nun açık kalması için bu süre içinde internete bağlan.",
  },
  locked: {
    title: "Pro’yu açmak için internete bağlan",
    message: "Mağaza planını 7 gündür doğrulamadı. Kaydettiğin her şey duruyor.",
  },
  stillRenewing: {
    title: "Aboneliğini iptal et",
    message:
      "Pro ömür boyu senin, ama iptal edene kadar mağaza abonelik ücretini almaya devam eder.",
  },
  tour: {
    plan: {
      title: "Planın",
      message: "Hangi planda olduğunu, ne zaman yenileneceğini ya da biteceğini gör.",
    },
    actions: {
      title: "Mağaza hesabınla",
      message: "Buradan satın al, yönet ya da iptal et. Yeni telefonda satın alımını geri yükle.",
    },
  },
};
