export const billing = {
  continueWith: "Continue with {{plan}} · {{price}}",
  loadingPrices: "Loading prices…",
  purchasing: "Waiting for the store…",
  restore: "Restore",
  saving: "Save {{percent}}%",
  terms: "Terms",
  privacy: "Privacy",
  plans: {
    yearly: {
      name: "Yearly",
      summary: "Renews every year",
      terms:
        "Your store account is charged now and every year, until you cancel at least 24 hours before a renewal.",
    },
    monthly: {
      name: "Monthly",
      summary: "Renews every month",
      terms:
        "Your store account is charged now and every month, until you cancel at least 24 hours before a renewal.",
    },
    lifetime: {
      name: "Lifetime",
      summary: "Pay once · guaranteed for 2 years",
      terms:
        "Your store account is charged once. Pro has no end date, and is guaranteed for at least 2 years.",
    },
  },
  outcomes: {
    purchased: "Thank you. Your new plan is active.",
    restored: "Your purchase is restored.",
    cancelled: { title: "Purchase cancelled", message: "You have not been charged." },
    declined: {
      title: "Payment declined",
      message: "Check your payment method in the store.",
    },
    pending: {
      title: "Payment pending",
      message: "Your plan starts once the store confirms it.",
    },
    nothingToRestore: {
      title: "Nothing to restore",
      message: "This store account has no active plan.",
    },
    unreachable: {
      title: "Can’t reach the store",
      message: "Check your connection, then try again.",
    },
  },
  tour: {
    plans: { title: "One Pro, three ways to pay", message: "Every plan unlocks everything." },
    restore: {
      title: "Bought it before?",
      message: "Restore brings Pro to this phone at no cost.",
    },
  },
};
