export const tension = {
  title: "String tension",
};
