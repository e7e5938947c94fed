export const subscription = {
  title: "My subscription",
  getPro: "Get Truepeg Pro",
  seePlans: "See Pro plans",
  switchToYearly: "Switch to yearly",
  switch: "Switch",
  buy: "Buy now",
  prices: { yearly: "{{price}} every year", lifetime: "{{price}}, paid once" },
  manage: "Manage subscription",
  restore: "Restore purchases",
  currentPlan: "Your plan",
  changePlan: "Change plan",
  included: "In your plan",
  offered: "With Pro",
  free: "Free",
  status: {
    active: "Active",
    ending: "Cancelled",
    offline: "Offline",
    locked: "Locked",
    lapsed: "Pro ended",
  },
  details: {
    free: "The tuner, the metronome, chords and your guitars, with no ads and no tracking.",
    lapsed:
      "Your {{plan}} plan has ended. Everything you saved is still here, and opens again with Pro.",
    renewsOn: "Renews on {{date}}",
    endsOn: "Paid until {{date}}, and does not renew",
    ends: "Ends after the period you paid for",
    guaranteedUntil: "Guaranteed until {{date}}. The plan continues after that date.",
  },
  offline: {
    title_one: "{{count}} day left offline",
    title_other: "{{count}} days left offline",
    message: "The store can’t be reached. Go online before then to keep Pro on.",
  },
  locked: {
    title: "Go online to unlock Pro",
    message:
      "The store has not confirmed your plan for 7 days. Everything you saved is still here.",
  },
  stillRenewing: {
    title: "Cancel your subscription",
    message:
      "You own Pro for life, but the store keeps charging for your subscription until you cancel it.",
  },
  tour: {
    plan: { title: "Your plan", message: "See what you have, and when it renews or ends." },
    actions: {
      title: "Through your store account",
      message: "Buy, manage or cancel here. On a new phone, restore your purchase.",
    },
  },
};
