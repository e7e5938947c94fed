/** In a technician's order: each step changes what the later ones measure. */
export const FULL_SETUP_STEPS = ["tune", "relief", "action", "pickups", "saddles", "map"] as const;

export type FullSetupStep = (typeof FULL_SETUP_STEPS)[number];
