import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, ControlRow, RowGroup, SheetBody, Stepper, ValueRow } from "@/components/ui";
import { MAX_CAPO_FRET } from "@/data/instruments/soundingNotes";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { setCapo } from "@/store/tuning/operations";
import { selectActiveTuning, selectCapo, selectSoundingNotes } from "@/store/tuning/selectors";

import { CapoDrawing } from "./CapoDrawing";

export function CapoPicker(): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const dispatch = useAppDispatch();
  const capoFret = useAppSelector(selectCapo);
  const notes = useAppSelector(selectSoundingNotes);
  const { courseSizes } = useAppSelector(selectActiveTuning);

  return (
    <SheetBody
      footer={
        <Button
          label={t("advanced.capo.remove")}
          variant="secondary"
          isDisabled={capoFret === 0}
          onPress={() => dispatch(setCapo(0))}
        />
      }
    >
      <Card>
        <CapoDrawing capoFret={capoFret} courseCount={courseSizes.length} />
      </Card>
      <RowGroup>
        <ControlRow title={t("advanced.capo.position")}>
          <Stepper
            name={t("advanced.capo.title")}
            value={capoFret}
            valueLabel={capoFret === 0 ? t("advanced.capo.none") : undefined}
            minimum={0}
            maximum={MAX_CAPO_FRET}
            onChange={(fret) => dispatch(setCapo(fret))}
          />
        </ControlRow>
        <ValueRow title={t("advanced.capo.strings")} value={notes.map(formatNote).join("  ")} />
      </RowGroup>
    </SheetBody>
  );
}
