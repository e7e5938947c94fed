import { weakMapMemoize } from "@reduxjs/toolkit";

import { calculateStreak } from "@/lib/practice/streak";

/** Memoized, because the Practice tab, the widget and the reminders all need the same streaks. */
export const getStreak = weakMapMemoize(calculateStreak);
