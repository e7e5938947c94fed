import { getLocalDate } from "@/lib/practice/localDate";

import { createId } from "../createId";
import type { AppThunk } from "../types";
import type { SetupLogEntry } from "./schema";
import { saveLogEntry } from "./slice";

type NewLogEntry = Pick<SetupLogEntry, "profileId" | "source"> & Partial<SetupLogEntry>;

/** Adds an entry. Its date defaults to today, and its measurements to none. */
export function addLogEntry(fields: NewLogEntry): AppThunk<SetupLogEntry> {
  return (dispatch, _getState, { clock }) => {
    const createdAtMs = clock.getNowMs();
    const {
      date = getLocalDate(createdAtMs),
      reliefMm = null,
      actionMm12 = null,
      saddleMoves = [],
      note = "",
    } = fields;
    const entry = {
      ...fields,
      id: createId(),
      createdAtMs,
      date,
      reliefMm,
      actionMm12,
      saddleMoves,
      note,
    };
    dispatch(saveLogEntry(entry));
    return entry;
  };
}
