import { type ReactElement, useState } from "react";

import type { Instrument, Tuning } from "@/data/instruments";
import { canBreakStrings } from "@/data/instruments/pitchLimits";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { setTuning } from "@/store/tuning/operations";
import {
  selectActiveTuning,
  selectInstrumentTunings,
  selectTransposition,
} from "@/store/tuning/selectors";
import { setInstrument } from "@/store/tuning/slice";

import { ActiveTuningCard } from "./ActiveTuningCard";
import { InstrumentPickerSheet } from "./InstrumentPickerSheet";
import { OvertightSheet } from "./OvertightSheet";
import { TuningButton } from "./TuningButton";
import { TuningPickerSheet } from "./TuningPickerSheet";

/** Names the tuner's instrument, tuning and transposition, and opens the sheets that change them. */
export function TuningChip(): ReactElement {
  const dispatch = useAppDispatch();
  const tuning = useAppSelector(selectActiveTuning);
  const transposition = useAppSelector(selectTransposition);
  const tunings = useAppSelector((state) => selectInstrumentTunings(state, tuning.instrumentId));
  const [isPickingTuning, setIsPickingTuning] = useState(false);
  const [isPickingInstrument, setIsPickingInstrument] = useState(false);
  const [unconfirmedTuningId, setUnconfirmedTuningId] = useState<string | null>(null);

  function openPicker(): void {
    if (tuning.notes.length === 0) setIsPickingInstrument(true);
    else setIsPickingTuning(true);
  }

  function handleTuningSelect(nextTuning: Tuning): void {
    if (nextTuning.id === tuning.id) return;
    if (canBreakStrings(nextTuning)) setUnconfirmedTuningId(nextTuning.id);
    else dispatch(setTuning(nextTuning.id));
  }

  function confirmTuning(): void {
    if (unconfirmedTuningId !== null) dispatch(setTuning(unconfirmedTuningId));
  }

  function handleInstrumentSelect(instrument: Instrument): void {
    dispatch(setInstrument(instrument.id));
    setIsPickingTuning(false);
  }

  return (
    <>
      <TuningButton tuning={tuning} transposition={transposition} onPress={openPicker} />
      <TuningPickerSheet
        isOpen={isPickingTuning && !isPickingInstrument}
        tunings={tunings}
        selectedId={tuning.id}
        header={<ActiveTuningCard onChangeInstrument={() => setIsPickingInstrument(true)} />}
        onSelect={handleTuningSelect}
        onClose={() => setIsPickingTuning(false)}
      />
      <InstrumentPickerSheet
        isOpen={isPickingInstrument}
        selectedId={tuning.instrumentId}
        onSelect={handleInstrumentSelect}
        onClose={() => setIsPickingInstrument(false)}
      />
      <OvertightSheet
        isOpen={unconfirmedTuningId !== null}
        onConfirm={confirmTuning}
        onClose={() => setUnconfirmedTuningId(null)}
      />
    </>
  );
}
