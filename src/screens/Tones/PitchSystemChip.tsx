import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReferencePicker } from "@/components/pitchSystem/ReferencePicker";
import { TemperamentPicker } from "@/components/pitchSystem/TemperamentPicker";
import { CaptionedChip, Section, Sheet } from "@/components/ui";
import { useAppSelector, useSetting } from "@/hooks/useAppStore";
import { useIsWideScreen } from "@/hooks/useIsWideScreen";
import { useNoteNames } from "@/hooks/useNoteNames";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import { parseNote } from "@/lib/music/note";
import { selectTemperamentId } from "@/store/scale/selectors";

const REFERENCE_NOTE = parseNote("A4");

interface PitchSystemChipProps {
  /** Takes the main line, and moves the temperament into the caption. */
  frequencies?: string;
}

/** Shows and changes the reference pitch and the temperament, which the tuner shares. */
export function PitchSystemChip({ frequencies }: PitchSystemChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const { formatFrequency } = usePitchFormat();
  const referenceHz = useSetting("refHz");
  const temperamentId = useAppSelector(selectTemperamentId);
  const isWideScreen = useIsWideScreen();
  const [isOpen, setIsOpen] = useState(false);
  const frequency = formatFrequency(referenceHz, Number.isInteger(referenceHz) ? 0 : 1);
  const reference = `${formatNote(REFERENCE_NOTE)} = ${frequency}`;
  const temperament = t(`scale.temperaments.${temperamentId}.shortName`);

  return (
    <>
      <CaptionedChip
        caption={frequencies ? `${reference} · ${temperament}` : reference}
        label={frequencies ?? temperament}
        accessibilityLabel={[reference, temperament, frequencies].filter(Boolean).join(", ")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t("tones.pitchSystem.title")}
        isFullHeight={!isWideScreen}
        onClose={() => setIsOpen(false)}
      >
        <ReferencePicker>
          <Section title={t("tones.pitchSystem.temperament")}>
            <TemperamentPicker />
          </Section>
        </ReferencePicker>
      </Sheet>
    </>
  );
}
