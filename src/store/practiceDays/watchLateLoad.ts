import { secondsInMinute } from "date-fns/constants";

import { addAppListener } from "../listeners";
import { mergeStoredEntries } from "../rootReducer";
import type { AppThunk } from "../types";
import { addPracticeTime } from "./slice";

/** A storage read that succeeds on a retry replaces a day, so its time since launch is added back. */
export const watchLateLoad: AppThunk = (dispatch) => {
  dispatch(
    addAppListener({
      actionCreator: mergeStoredEntries,
      effect({ payload }, { getOriginalState }) {
        for (const day of Object.values(getOriginalState().practiceDays)) {
          if (!day || !payload.practiceDays?.[day.date]) continue;
          const durationS = day.minutes * secondsInMinute + day.seconds;
          dispatch(addPracticeTime({ date: day.date, durationS }));
        }
      },
    }),
  );
};
