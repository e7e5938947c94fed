import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui";
import { getTuningInstrument } from "@/data/instruments";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { addNewSong } from "@/store/setlists/operations";
import type { Setlist, Song } from "@/store/setlists/schema";
import { selectEntries, selectSetlists, type SetlistEntry } from "@/store/setlists/selectors";
import { saveSongs } from "@/store/setlists/songsSlice";
import { selectActiveInstrument } from "@/store/tuning/selectors";

import { SongForm } from "./SongForm";
import { SongLibrary } from "./SongLibrary";

export type OpenSheet = { type: "new" | "library" } | { type: "edit"; entry: SetlistEntry } | null;

interface SongSheetsProps {
  setlist: Setlist;
  openSheet: OpenSheet;
  onOpenSheetChange: (openSheet: OpenSheet) => void;
}

export function SongSheets({
  setlist,
  openSheet,
  onOpenSheetChange,
}: SongSheetsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const defaultInstrument = useAppSelector((state) => {
    const lastEntry = selectEntries(state, setlist).at(-1);
    return lastEntry ? getTuningInstrument(lastEntry.tuning) : selectActiveInstrument(state);
  });
  const otherSetlists = useAppSelector(selectSetlists).filter(
    ({ id, songIds }) => id !== setlist.id && songIds.length > 0,
  );

  function closeSheet(): void {
    onOpenSheetChange(null);
  }

  function openLibrary(): void {
    onOpenSheetChange({ type: "library" });
  }

  function formatSharingHint(song: Song): string | undefined {
    const names = otherSetlists
      .filter(({ songIds }) => songIds.includes(song.id))
      .map(({ name }) => name);
    return names.length > 0 ? t("setlists.song.shared", { names: names.join(", ") }) : undefined;
  }

  return (
    <>
      <Sheet isOpen={openSheet?.type === "new"} title={t("setlists.song.new")} onClose={closeSheet}>
        <SongForm
          initialValues={{ title: "", tuning: defaultInstrument.tunings[0], capo: 0 }}
          onOpenLibrary={otherSetlists.length > 0 ? openLibrary : undefined}
          onSubmit={(fields) => {
            dispatch(addNewSong(setlist.id, fields));
            closeSheet();
          }}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet?.type === "edit"}
        title={t("setlists.song.edit")}
        onClose={closeSheet}
      >
        {openSheet?.type === "edit" && (
          <SongForm
            initialValues={{ ...openSheet.entry.song, tuning: openSheet.entry.tuning }}
            hint={formatSharingHint(openSheet.entry.song)}
            onSubmit={(fields) => {
              dispatch(saveSongs([{ ...openSheet.entry.song, ...fields }]));
              closeSheet();
            }}
          />
        )}
      </Sheet>
      <Sheet
        isOpen={openSheet?.type === "library"}
        title={t("setlists.library.title")}
        isFullHeight
        onClose={closeSheet}
      >
        <SongLibrary setlist={setlist} otherSetlists={otherSetlists} />
      </Sheet>
    </>
  );
}
