import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, Sheet } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { formatTimeSignature, type TimeSignature } from "@/lib/metronome/timeSignature";
import { selectTimeSignature } from "@/store/metronome/selectors";
import { setTimeSignature } from "@/store/metronome/slice";

import { SignaturePicker } from "./SignaturePicker";

export function SignatureControl(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signature = useAppSelector(selectTimeSignature);
  const [isOpen, setIsOpen] = useState(false);

  function applySignature(nextSignature: TimeSignature): void {
    dispatch(setTimeSignature(nextSignature));
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={`${signature.beats}/${signature.unit}`}
        accessibilityLabel={t("metronome.signature.label", {
          signature: formatTimeSignature(signature),
        })}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t("metronome.signature.title")}
        onClose={() => setIsOpen(false)}
      >
        <SignaturePicker value={signature} onChange={applySignature} />
      </Sheet>
    </>
  );
}
