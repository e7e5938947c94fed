export const intonation = {};
