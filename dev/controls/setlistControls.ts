import { saveSetlist } from "@/store/setlists/slice";
import { saveSongs } from "@/store/setlists/songsSlice";

import { createLargeLibrary, SAMPLE_LIBRARY } from "../sampleData/setlists";
import { createChoiceControl, type DevContext, type DevControl } from "./DevControl";

export function createSetlistControls({ store }: DevContext): DevControl[] {
  return [
    createChoiceControl({
      name: "setlists",
      label: "Setlists",
      options: ["unchanged", "sample", "large"],
      applyValue(value) {
        if (value === "unchanged") return;
        const { songs, setlists } = value === "sample" ? SAMPLE_LIBRARY : createLargeLibrary();
        store.dispatch(saveSongs(songs));
        setlists.forEach((setlist) => store.dispatch(saveSetlist(setlist)));
      },
    }),
  ];
}
