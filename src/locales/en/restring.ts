export const restring = {
  title: "Restring",
};
