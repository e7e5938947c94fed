export const saddles = {};
