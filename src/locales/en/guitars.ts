export const guitars = {
  title: "My guitars",
};
