import { useEffect } from "react";

import type { KeyListenerProps, PedalKeyEvent, PedalService } from "@/services/pedal/PedalService";

export interface FakePedalService extends PedalService {
  /** Returns false when no listener is mounted. */
  emitKeyDown: (event: PedalKeyEvent) => boolean;
}

export function createFakePedalService(): FakePedalService {
  const listeners = new Set<KeyListenerProps["onKeyDown"]>();

  function KeyListener({ onKeyDown }: KeyListenerProps): null {
    useEffect(() => {
      listeners.add(onKeyDown);
      return () => void listeners.delete(onKeyDown);
    }, [onKeyDown]);
    return null;
  }

  return {
    KeyListener,
    emitKeyDown(event) {
      listeners.forEach((listener) => listener(event));
      return listeners.size > 0;
    },
  };
}
