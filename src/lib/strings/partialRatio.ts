/** Returns f(k) / f(1) = k · √((1 + Bk²) / (1 + B)) for partial k of a string of inharmonicity B. */
export function calculatePartialRatio(partialNumber: number, inharmonicity: number): number {
  return partialNumber * Math.sqrt((1 + inharmonicity * partialNumber ** 2) / (1 + inharmonicity));
}
