export const units = {
  length: { metric: "mm", imperial: "in" },
  tension: { metric: "kg", imperial: "lb" },
  errors: {
    empty: "Enter a length.",
    notALength: "Use a number such as 2.5, or a fraction such as 4/64.",
    unknownUnit: "“{{unit}}” is not a unit Truepeg knows. Use mm, cm or in.",
    tooSmall: "{{value}} is too small. Enter at least {{limit}}.",
    tooLarge: "{{value}} is too large. Enter at most {{limit}}.",
  },
};
