export const pickups = {};
