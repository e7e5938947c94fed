import { act } from "@testing-library/react-native";

import { getLocalDate } from "@/lib/practice/localDate";
import { savePreset } from "@/store/metronome/presetsSlice";
import { setCurrentProfile } from "@/store/profiles/selectionSlice";
import { saveProfile } from "@/store/profiles/slice";
import { saveSetlist } from "@/store/setlists/slice";
import { saveSongs } from "@/store/setlists/songsSlice";
import { saveLogEntry } from "@/store/setupLog/slice";
import type { FakeServices } from "@dev/fakeServices";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";
import { SAMPLE_PRESETS } from "@dev/sampleData/metronome";
import { addSamplePractice } from "@dev/sampleData/practice";
import { SAMPLE_LIBRARY } from "@dev/sampleData/setlists";
import { createSampleLog } from "@dev/sampleData/setupLog";

import { createProServices } from "../proServices";
import { advanceTime, renderApp } from "../renderApp";

export type App = Awaited<ReturnType<typeof renderApp>>;

/** Outlasts a slow microphone start, and the fade of a tone. */
const AUDIO_SHUTDOWN_MS = 3500;

/** Starts the app for a Pro player who has some of every record, and has seen no tour. */
export async function launchWithSampleData(): Promise<App> {
  const app = await renderApp(createProServices());
  const profileId = SAMPLE_GUITARS.electric.id;
  const actions = [
    ...Object.values(SAMPLE_GUITARS).map((profile) => saveProfile(profile)),
    setCurrentProfile(profileId),
    ...createSampleLog(profileId, Date.now()).map((entry) => saveLogEntry(entry)),
    saveSongs(SAMPLE_LIBRARY.songs),
    ...SAMPLE_LIBRARY.setlists.map((setlist) => saveSetlist(setlist)),
    ...SAMPLE_PRESETS.map((preset) => savePreset(preset)),
  ];
  act(() => {
    actions.forEach((action) => app.store.dispatch(action));
    addSamplePractice(app.store, getLocalDate(Date.now()));
  });
  await app.enableTours();
  return app;
}

/** Sends the app to the background, and stops its sounds from the lock screen. */
export async function suspendApp(app: App): Promise<void> {
  await app.setInForeground(false);
  act(() => app.services.mediaControls.requestStop());
  await advanceTime(AUDIO_SHUTDOWN_MS);
}

/** Returns new stand-ins with the stored rows of `app`. A killed store can still write to its own. */
export async function copyServices({ services: { storage } }: App): Promise<FakeServices> {
  const keys = await storage.listKeys();
  const texts = await storage.readRows(keys);
  const services = createProServices();
  await services.storage.writeRows(keys.map((key, index) => [key, texts[index]!]));
  return services;
}
