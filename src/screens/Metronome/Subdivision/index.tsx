import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, HStack, Sheet, SheetBody } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useProGate } from "@/hooks/useProGate";
import { type Subdivision, SUBDIVISIONS } from "@/lib/metronome/pattern";
import { selectPattern, selectTimeSignature } from "@/store/metronome/selectors";
import { setSubdivision } from "@/store/metronome/slice";

import { getSubdivisionName } from "../labels";
import { SubdivisionTile } from "./SubdivisionTile";

export function SubdivisionControl(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isPro, runWithPro } = useProGate();
  const { unit } = useAppSelector(selectTimeSignature);
  const subdivision = useAppSelector((state) => selectPattern(state).subdivision);
  const [isOpen, setIsOpen] = useState(false);
  const name = getSubdivisionName(t, unit, subdivision);

  function applySubdivision(option: Subdivision): void {
    setIsOpen(false);
    if (option !== subdivision) runWithPro("fullMetronome", () => dispatch(setSubdivision(option)));
  }

  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={t("metronome.subdivision.label", { name })}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t("metronome.subdivision.title")}
        onClose={() => setIsOpen(false)}
      >
        <SheetBody>
          <HStack align="stretch" isWrapping>
            {SUBDIVISIONS.map((option) => (
              <SubdivisionTile
                key={option}
                unit={unit}
                subdivision={option}
                isSelected={option === subdivision}
                hasProBadge={!isPro && option > 1}
                onPress={() => applySubdivision(option)}
              />
            ))}
          </HStack>
        </SheetBody>
      </Sheet>
    </>
  );
}
