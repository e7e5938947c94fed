export const pluck = {
  summary: {
    map: {
      faults_one: "{{count}} thing to fix",
      faults_other: "{{count}} things to fix",
      none: "Nothing to fix",
    },
    saddles: {
      faults_one: "{{count}} to move",
      faults_other: "{{count}} to move",
      none: "Nothing to move",
    },
    pickups: {
      faults_one: "{{count}} to adjust",
      faults_other: "{{count}} to adjust",
      none: "Even",
    },
  },
};
