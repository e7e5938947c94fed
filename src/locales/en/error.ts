export const error = {
  title: "Something snapped",
  message: "Truepeg ran into a problem on that screen. Everything you saved is still here.",
  action: "Back to the tuner",
};
