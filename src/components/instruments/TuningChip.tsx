import { type ReactElement, useState } from "react";

import type { Instrument } from "@/data/instruments";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { setTuning } from "@/store/tuning/operations";
import {
  selectActiveTuning,
  selectInstrumentTunings,
  selectTransposition,
} from "@/store/tuning/selectors";
import { setInstrument } from "@/store/tuning/slice";

import { Chip } from "../ui";
import { ActiveTuningCard } from "./ActiveTuningCard";
import { InstrumentPickerSheet } from "./InstrumentPickerSheet";
import { TuningPickerSheet } from "./TuningPickerSheet";

/** Names the tuner's instrument, tuning and transposition, and opens the sheets that change them. */
export function TuningChip(): ReactElement {
  const dispatch = useAppDispatch();
  const { formatSigned } = useNumberFormat();
  const tuning = useAppSelector(selectActiveTuning);
  const transposition = useAppSelector(selectTransposition);
  const tunings = useAppSelector((state) => selectInstrumentTunings(state, tuning.instrumentId));
  const name = useInstrumentNames().formatInstrumentAndTuning(tuning);
  const [isPickingTuning, setIsPickingTuning] = useState(false);
  const [isPickingInstrument, setIsPickingInstrument] = useState(false);

  function openPicker(): void {
    if (tuning.notes.length === 0) setIsPickingInstrument(true);
    else setIsPickingTuning(true);
  }

  function handleInstrumentSelect(instrument: Instrument): void {
    dispatch(setInstrument(instrument.id));
    setIsPickingTuning(false);
  }

  return (
    <>
      <Chip
        label={transposition === 0 ? name : `${name} ${formatSigned(transposition)}`}
        hasChevron
        onPress={openPicker}
      />
      <TuningPickerSheet
        isOpen={isPickingTuning && !isPickingInstrument}
        tunings={tunings}
        selectedId={tuning.id}
        header={<ActiveTuningCard onChangeInstrument={() => setIsPickingInstrument(true)} />}
        onSelect={({ id }) => dispatch(setTuning(id))}
        onClose={() => setIsPickingTuning(false)}
      />
      <InstrumentPickerSheet
        isOpen={isPickingInstrument}
        selectedId={tuning.instrumentId}
        onSelect={handleInstrumentSelect}
        onClose={() => setIsPickingInstrument(false)}
      />
    </>
  );
}
