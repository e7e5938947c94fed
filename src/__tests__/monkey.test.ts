import { runMonkey } from "@test/monkey/runMonkey";

const SEED = Number(process.env.MONKEY_SEED ?? 1);
const TAP_COUNT = 2000;
/** Of 30. A change to any screen changes the whole run, so a few may be missed. */
const MIN_SCREEN_COUNT = 25;
const TIMEOUT_MS = 900_000;

// Ids decide the order in which stored records load.
jest.mock("@/store/createId", () => {
  let idCount = 0;
  return { createId: () => `id-${++idCount}` };
});

// React records a stack for each element, which is slow at the 100 frames that Jest sets.
Error.stackTraceLimit = 10;

it(
  "has no crash, open stream or lost record after 2,000 random taps under random faults",
  async () => {
    // The run crosses midnight.
    jest.setSystemTime(new Date("2027-01-10T23:55"));

    const tapCountsByScreen = await runMonkey(SEED, TAP_COUNT);

    expect(tapCountsByScreen.size).toBeGreaterThanOrEqual(MIN_SCREEN_COUNT);
  },
  TIMEOUT_MS,
);
