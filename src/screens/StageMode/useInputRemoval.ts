import { useEffect, useState } from "react";

import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import type { InputRemoval } from "@/services/audioInput/inputRouter";

/** Returns the last removal of the input in use, until another input replaces its fallback. */
export function useInputRemoval(): InputRemoval | null {
  const { microphone } = useServices();
  const activeInput = useObservable(microphone.activeInput);
  const [removal, setRemoval] = useState<InputRemoval | null>(null);
  useEffect(() => microphone.subscribeToInputRemoval(setRemoval), [microphone]);

  return removal?.fallbackInput.id === activeInput.id ? removal : null;
}
