export const workshop = {
  addGuitar: "Add a guitar",
  noGuitar: {
    title: "Add your guitar",
    message: "Its scale, strings and bridge make every piece of advice fit it.",
  },
  tools: {
    NeckRelief: "Neck relief",
    Saddles: "Saddles",
    IntonationMap: "Intonation map",
    PickupBalance: "Pickup balance",
    StringTension: "String tension",
    SetupLog: "Setup log",
  },
  status: { notChecked: "Not checked yet" },
  saveToLog: "Save to log",
  savedToLog: "Saved to the setup log",
  saveStep: "Save and continue",
};
