import { shiftByCents } from "@/lib/music/cents";
import { calculateNoteHz, parseNote, STANDARD_REFERENCE_HZ } from "@/lib/music/note";
import type { Profile } from "@/store/profiles/slice";
import type { PluckOptions } from "@dev/audio/synthesis";
import { createNoteSignal } from "@dev/guitar/simulatedGuitar";

import { openWorkshop } from "./openWorkshop";
import { advanceTime, pressControl, type renderApp } from "./renderApp";

async function pressTile(app: Awaited<ReturnType<typeof renderApp>>, title: string) {
  await pressControl(new RegExp(`^${title}`));
  await advanceTime(300);

  return {
    ...app,
    async pluckNote(note: string, offsetCents = 0, options: PluckOptions = {}) {
      const noteHz = calculateNoteHz(parseNote(note).midi, STANDARD_REFERENCE_HZ);
      const frequencyHz = shiftByCents(noteHz, offsetCents);
      const signal = createNoteSignal(
        { frequencyHz, isChoked: false },
        { partialAmplitudes: [1, 0.6], ...options },
      );
      await app.playSignal(signal, 1240);
    },
    getLogEntries: () => Object.values(app.store.getState().setupLog),
    /** Lets the pending write finish, restarts the app and opens the tool again. */
    async reopenAfterRestart() {
      await advanceTime(300);
      const nextApp = await app.relaunchApp();
      await pressControl("Workshop", "tab");
      return pressTile(nextApp, title);
    },
  };
}

/** Opens the Workshop tool with `title` as a Pro player. */
export async function openPluckTool(title: string, profile?: Profile) {
  return pressTile(await openWorkshop(profile), title);
}
