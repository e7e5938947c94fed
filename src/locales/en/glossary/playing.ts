export const playing = {
  pluck: {
    name: "Pluck",
    summary: "To sound one string with a finger or a pick",
    detail:
      "A hard pluck starts slightly sharp and then settles. For tuning, pluck with medium force and let the note ring.",
  },
  strum: {
    name: "Strum",
    summary: "To sweep across several strings at once",
    detail:
      "It is the usual way to play chords. With strum tuning, one sweep of the open strings shows which of them are off.",
  },
  muting: {
    name: "Muting",
    summary: "Touching a string so that it cannot ring",
    detail:
      "Rest a finger on it without pressing. Mute or skip the strings that a chord diagram marks with a cross.",
  },
  drone: {
    name: "Drone",
    summary: "A held note to play or sing over",
    detail:
      "Set it to the home note of your key. Against it, you hear at once when one of your notes is out of tune.",
  },
  toneGenerator: {
    name: "Tone generator",
    summary: "Plays an exact note for you to match",
    detail:
      "Use it like a tuning fork: listen, play your string, and turn the peg until the two agree.",
  },
  setlist: {
    name: "Setlist",
    summary: "The songs of a show, or gig, in order",
    detail:
      "In Truepeg each song keeps its tuning and capo. Stage Mode steps through the set, with a tuner that you can read from a distance.",
  },
  encore: {
    name: "Encore",
    summary: "An extra song after the set",
    detail:
      "You play it when the audience calls you back. It can be a song that you have already played.",
  },
  pageTurner: {
    name: "Page-turner pedal",
    summary: "A foot switch for your phone",
    detail:
      "It connects by Bluetooth and acts as a keyboard with a couple of keys. It changes songs while your hands stay on the instrument.",
  },
  audioInterface: {
    name: "Audio interface",
    summary: "Connects a guitar’s cable to your phone",
    detail:
      "Most plug in by USB or Lightning. With this input the tuner hears the pickups directly, and none of the room’s noise.",
  },
  wirelessReceiver: {
    name: "Wireless receiver",
    summary: "Brings your sound in without a cable",
    detail:
      "A transmitter on the instrument or the mic sends to it by radio. Plugged into your phone, a USB receiver works like an audio interface.",
  },
  amp: {
    name: "Amp",
    summary: "Makes an electric guitar loud",
    detail:
      "Short for amplifier. A clean amp adds no distortion or effects, which is how a tuner hears you best.",
  },
  effects: {
    name: "Effects",
    summary: "Pedals or amp settings that change the sound",
    detail:
      "Distortion makes it rough, reverb adds a room, and chorus makes it shimmer. They blur pitch and volume, so turn them off to tune or measure.",
  },
  gain: {
    name: "Gain",
    summary: "How much an input boosts the signal",
    detail:
      "It sets the level. With too little, the note drowns in noise, and with too much it clips.",
  },
  clipping: {
    name: "Clipping",
    summary: "Distortion from a signal that is too loud",
    detail:
      "The peaks of the wave are cut off, so its level can no longer be measured. Turn the gain down, or move away from the mic.",
  },
  decibel: {
    name: "Decibel (dB)",
    summary: "The unit for differences in volume",
    detail:
      "1\u00a0dB is barely noticeable, 3\u00a0dB is clear, and 10\u00a0dB sounds about twice as loud.",
  },
  hum: {
    name: "Hum",
    summary: "A steady low noise from mains power",
    detail:
      "Pickups and cables catch it at 50 or 60\u00a0Hz. Turning away from chargers, lamps and screens often reduces it.",
  },
};
