import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReferencePicker } from "@/components/pitchSystem/ReferencePicker";
import { TemperamentPicker } from "@/components/pitchSystem/TemperamentPicker";
import { Chip, HStack, Sheet, SheetBody } from "@/components/ui";
import { useAppSelector, useSetting } from "@/hooks/useAppStore";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { parseNote } from "@/lib/music/note";
import { selectTemperamentId } from "@/store/scale/selectors";

const REFERENCE_NOTE = parseNote("A4");

/** Shows and changes the reference pitch and the temperament, which the tuner shares. */
export function PitchSystemChips(): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const { formatNumber } = useNumberFormat();
  const referenceHz = useSetting("refHz");
  const temperamentId = useAppSelector(selectTemperamentId);
  const [openSheet, setOpenSheet] = useState<"reference" | "temperament" | null>(null);
  const value = formatNumber(referenceHz, Number.isInteger(referenceHz) ? 0 : 1);

  return (
    <>
      <HStack justify="center">
        <Chip
          label={`${formatNote(REFERENCE_NOTE)} = ${t("tuner.frequency", { value })}`}
          hasChevron
          onPress={() => setOpenSheet("reference")}
        />
        <Chip
          label={t(`scale.temperaments.${temperamentId}.shortName`)}
          hasChevron
          onPress={() => setOpenSheet("temperament")}
        />
      </HStack>
      <Sheet
        isOpen={openSheet === "reference"}
        title={t("advanced.reference.title")}
        onClose={() => setOpenSheet(null)}
      >
        <ReferencePicker />
      </Sheet>
      <Sheet
        isOpen={openSheet === "temperament"}
        title={t("scale.title")}
        isFullHeight
        onClose={() => setOpenSheet(null)}
      >
        <SheetBody>
          <TemperamentPicker />
        </SheetBody>
      </Sheet>
    </>
  );
}
