import { defineFamily } from "../defineFamily";
import { createScaleCourses } from "../scaleCourses";

export const HARP_FAMILY = defineFamily({ family: "harp", shape: "zither", hasCapo: false }, [
  {
    id: "pedal-harp",
    name: "Pedal harp",
    turkishName: "Pedallı arp",
    aliases: ["harp", "arp", "concert harp"],
    shape: "harp",
    tunings: {
      "c-flat": [
        createScaleCourses("Cb Db Eb Fb Gb Ab Bb", "Cb1", "Gb7"),
        "C♭, pedals up",
        "Do♭, pedallar üstte",
      ],
      c: [
        createScaleCourses("C D E F G A B", "C1", "G7"),
        "C, pedals centred",
        "Do, pedallar ortada",
      ],
    },
  },
  {
    id: "lever-harp",
    name: "Lever harp",
    turkishName: "Mandallı arp",
    aliases: ["harp", "arp", "celtic harp", "clarsach"],
    shape: "harp",
    tunings: {
      "e-flat": [createScaleCourses("C D Eb F G Ab Bb", "C2", "Ab6"), "E♭ major", "Mi♭ majör"],
      c: [createScaleCourses("C D E F G A B", "C2", "A6"), "C major", "Do majör"],
    },
  },
  {
    id: "guzheng",
    name: "Guzheng",
    aliases: ["zheng", "古筝"],
    shape: "bridgedZither",
    tunings: { d: [createScaleCourses("D E F# A B", "D2", "D6"), "In D", "Re"] },
  },
  {
    id: "guqin",
    name: "Guqin",
    aliases: ["qin", "古琴"],
    shape: "longZither",
    tunings: { standard: ["C2 D2 F2 G2 A2 C3 D3"] },
  },
  {
    id: "koto",
    name: "Koto",
    aliases: ["箏"],
    shape: "bridgedZither",
    tunings: { hirajoshi: ["D4 G3 A3 Bb3 D4 Eb4 G4 A4 Bb4 D5 Eb5 G5 A5", "Hirajōshi"] },
  },
  {
    id: "kantele",
    name: "Kantele",
    aliases: ["kannel"],
    tunings: {
      major: ["D4 E4 F#4 G4 A4", "D major", "Re majör"],
      minor: ["D4 E4 F4 G4 A4", "D minor", "Re minör"],
    },
  },
  {
    id: "mountain-dulcimer",
    name: "Mountain dulcimer",
    turkishName: "Apalaş dulcimeri",
    aliases: ["appalachian dulcimer"],
    shape: "scroll",
    tunings: { dad: ["D3 A3 D4", "DAD"], daa: ["D3 A3 A3", "DAA"], dgd: ["D3 G3 D4", "DGD"] },
  },
]);
