import type * as en from "../en";

export const pluck: typeof en.pluck = {
  summary: {
    map: {
      faults_one: "{{count}} sorun var",
      faults_other: "{{count}} sorun var",
      none: "Sorun yok",
    },
    saddles: {
      faults_one: "{{count}} eşik kayacak",
      faults_other: "{{count}} eşik kayacak",
      none: "Eşikler yerinde",
    },
    pickups: {
      faults_one: "{{count}} ayar gerekiyor",
      faults_other: "{{count}} ayar gerekiyor",
      none: "Dengeli",
    },
  },
};
