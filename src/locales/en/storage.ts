export const storage = {
  read: {
    title: "Can’t open your saved data",
    message: "It is still on your phone. Truepeg keeps trying.",
  },
  write: {
    title: "Your latest changes aren’t saved yet",
    message: "Your phone may be full. Truepeg keeps trying.",
  },
  validation: {
    title: "A change couldn’t be saved",
    message: "What was saved before is safe. Undo or correct your last edit.",
  },
  invalid: {
    title: "Some saved items couldn’t be opened",
    message: "They are kept as they are, and everything else is here.",
  },
};
