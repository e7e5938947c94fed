export const legal = {
  privacy: {
    title: "Privacy",
    headline: "Truepeg collects nothing",
    summary: "There is no account, no server, no advertising and no tracking.",
    sections: [
      {
        heading: "Sound",
        body: "The microphone or your audio interface is on only while a screen that listens is open. The sound is analysed in your phone’s memory, and is never recorded or sent.",
      },
      {
        heading: "Camera",
        body: "The camera is on only while you measure a neck. Its pictures are analysed in your phone’s memory, and are never saved or sent.",
      },
      {
        heading: "What you enter",
        body: "Your guitars, setup log, setlists, practice days and settings are stored on this phone. If you use your phone’s own backup, they are part of it. Reminders are scheduled on the phone too.",
      },
      {
        heading: "Purchases",
        body: "The App Store or Google Play takes your payment, under its own privacy policy. Truepeg asks the store for prices and for the plan that you own. It never sees your name or your card.",
      },
      {
        heading: "You stay in control",
        body: "You can withdraw any permission in your phone’s settings. Deleting the app deletes its data from the phone.",
      },
    ],
  },
  terms: {
    title: "Terms",
    headline: "Free to tune, Pro by choice",
    summary:
      "Subscriptions renew until you cancel them. Lifetime is paid once. Your data stays yours either way.",
    sections: [
      {
        heading: "Subscriptions",
        body: "Monthly and yearly plans are charged to your App Store or Google Play account at the price shown before you buy. They renew for the same period unless you cancel at least 24 hours before it ends.",
      },
      {
        heading: "Cancelling and refunds",
        body: "Cancel in your store account, which My subscription opens for you. Pro stays on until the paid period ends. Deleting the app does not cancel a plan. The store handles refunds.",
      },
      {
        heading: "Lifetime",
        body: "Lifetime is one payment that never renews. It is guaranteed for 2 years from the day you buy it. That is a minimum: Pro does not switch off on that date. Buying it does not cancel a subscription that you already have.",
      },
      {
        heading: "When Pro ends",
        body: "Pro tools lock, and everything that you saved stays. If the store cannot be reached, Pro keeps working for 7 days from its last confirmation.",
      },
      {
        heading: "Setup advice",
        body: "Measurements and advice are estimates, and you adjust your instrument at your own risk. Work in small steps, never force a truss rod, and ask a repairer when in doubt. An overtightened string can break.",
      },
      {
        heading: "Your rights",
        body: "The standard terms of the store where you got Truepeg also apply. Nothing here limits your rights as a consumer.",
      },
    ],
  },
  tour: {
    summary: { title: "The short version", message: "This card sums up the whole page." },
    details: { title: "The details", message: "Scroll on to read each point in plain words." },
  },
};
