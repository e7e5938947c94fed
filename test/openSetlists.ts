import { act } from "@testing-library/react-native";

import { saveSetlist } from "@/store/setlists/slice";
import { saveSongs } from "@/store/setlists/songsSlice";
import { SAMPLE_LIBRARY } from "@dev/sampleData/setlists";

import { createProServices } from "./proServices";
import { pressControl, renderApp } from "./renderApp";

/** Starts the app with Pro and a library of setlists, and opens the Setlists tab. */
export async function openSetlists(
  { songs, setlists } = SAMPLE_LIBRARY,
  services = createProServices(),
) {
  const app = await renderApp(services);
  act(() => {
    app.store.dispatch(saveSongs(songs));
    setlists.forEach((setlist) => app.store.dispatch(saveSetlist(setlist)));
  });
  await pressControl("Setlists", "tab");
  return app;
}
