import { runInThisContext } from "node:vm";

// A test's `process.env` is a copy, and only the real one changes the time zone.
const { env } = runInThisContext("process");
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the phone's time zone until the end of the test. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
