import { createFakePedalService, type FakePedalService } from "../pedal-fake";

/** Makes the computer's keyboard the pedal. Shortcuts and the dev panel keep their keys. */
export function createBrowserPedalService(): FakePedalService {
  const pedal = createFakePedalService();

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || document.activeElement?.closest("#dev-panel")) return;
    if (!pedal.emitKeyDown({ key: event.code, isRepeat: event.repeat })) return;
    // On a phone the listener holds the focus, so Space and Enter press no button.
    event.preventDefault();
    event.stopPropagation();
  }

  window.addEventListener("keydown", handleKeyDown, { capture: true });
  return pedal;
}
