import { useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";

import { useMicrophoneListener } from "@/hooks/useMicrophoneListener";
import { createObservable, type Observable } from "@/lib/observable";
import type { Pluck } from "@/lib/setup/pluck/measurePluck";
import {
  createPluckMeter,
  type PluckMeter,
  type PluckMeterStatus,
} from "@/lib/setup/pluck/pluckMeter";

import { useIsAnySheetOpen } from "../ui";

export interface PluckStatusProps {
  status: Observable<PluckMeterStatus>;
}

const IDLE_STATUS: PluckMeterStatus = { frequencyHz: null, isMeasuring: false, silentMs: Infinity };

/** Calls `onPluck` for each pluck while the calling screen is in front and no sheet covers it. */
export function usePluckListener(onPluck: (pluck: Pluck) => void): Observable<PluckMeterStatus> {
  const [status] = useState(() => createObservable(IDLE_STATUS));
  const meterRef = useRef<PluckMeter | null>(null);
  const isSheetOpen = useIsAnySheetOpen();
  const handlePluck = useLatestCallback((pluck: Pluck) => {
    if (!isSheetOpen) onPluck(pluck);
  });

  useMicrophoneListener({
    onBuffer({ samples, sampleRate }) {
      meterRef.current ??= createPluckMeter(sampleRate, handlePluck);
      status.setValue(meterRef.current.processBuffer(samples));
    },
    onStreamEnd() {
      meterRef.current = null;
      status.setValue(IDLE_STATUS);
    },
  });

  return status;
}
