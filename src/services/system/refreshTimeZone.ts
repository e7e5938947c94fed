import { createRange } from "@/lib/math";

/** The years that Hermes passes to the system's time functions. Its cache holds only 32 entries. */
const LOOKUP_YEARS = createRange(1971, 2038);

/**
 * Makes `Date` follow a time zone that changed while the app was running. Hermes checks the zone
 * only on a miss in its offset cache, and React Native never resets that cache.
 * See https://github.com/facebook/hermes/issues/1751.
 */
export function refreshTimeZone(): void {
  for (const year of LOOKUP_YEARS) new Date(Date.UTC(year, 0)).getTimezoneOffset();
}
