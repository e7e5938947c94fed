export const fullSetup = {
  title: "Full setup",
};
