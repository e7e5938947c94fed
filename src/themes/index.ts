export * from "./intonationColors";
export * from "./paletteContext";
export * from "./palettes";
export * from "./retroColors";
export * from "./tokens";
