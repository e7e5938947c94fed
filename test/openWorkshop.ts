import { act } from "@testing-library/react-native";

import { type Profile, saveProfile } from "@/store/profiles/slice";
import { SAMPLE_GUITARS } from "@dev/sampleData/guitars";

import { createProServices } from "./proServices";
import { pressControl, renderApp } from "./renderApp";

/** Renders the app on its Workshop tab, with `profile` as the only guitar. */
export async function openWorkshop(
  profile: Profile | null = SAMPLE_GUITARS.electric,
  services = createProServices(),
) {
  const app = await renderApp(services);
  if (profile) act(() => void app.store.dispatch(saveProfile(profile)));
  await pressControl("Workshop", "tab");
  return { ...app, getLogEntries: () => Object.values(app.store.getState().setupLog) };
}
