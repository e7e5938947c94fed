export const tour = {
  progress: "{{number}} of {{total}}",
  skip: "Skip",
  next: "Next",
  finish: "Got it",
  replay: "Tour this screen",
};
