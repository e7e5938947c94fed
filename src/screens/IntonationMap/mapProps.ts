import type { Note } from "@/lib/music/note";
import type { IntonationMap } from "@/lib/setup/intonation/map";
import type { Guitar } from "@/store/profiles/selectors";

export interface MapProps {
  guitar: Guitar;
  map: IntonationMap;
}

/** Returns the map's open notes, as the guitar spells them. A saved map may be in an older tuning. */
export function listOpenNotes({ guitar, map }: MapProps): Note[] {
  return map.map(
    ({ openMidi }) => guitar.notes.find(({ midi }) => midi === openMidi) ?? { midi: openMidi },
  );
}
