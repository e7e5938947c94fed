export const setupLog = {
  title: "Setup log",
};
