import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet, SheetBody } from "@/components/ui";
import { useStringNames } from "@/components/workshop/useStringNames";
import { type CellPosition, getCell, isReading } from "@/lib/setup/intonation/map";

import { CellDetails } from "./CellDetails";
import { CellStepper } from "./CellStepper";
import { listOpenNotes, type MapProps } from "./mapProps";

interface CellSheetProps extends MapProps {
  /** Null closes the sheet. */
  position: CellPosition | null;
  onPositionChange: (position: CellPosition | null) => void;
  onMeasure?: (position: CellPosition) => void;
}

export function CellSheet({
  position,
  onPositionChange,
  onMeasure,
  ...mapProps
}: CellSheetProps): ReactElement {
  const { t } = useTranslation();
  const stringNames = useStringNames(listOpenNotes(mapProps));
  const { map } = mapProps;
  const title = position
    ? t("intonation.cell.title", { string: stringNames[position.stringIndex], fret: position.fret })
    : "";

  const footer = position && (
    <>
      <CellStepper map={map} position={position} onChange={onPositionChange} />
      {onMeasure && (
        <Button
          label={
            isReading(getCell(map, position))
              ? t("pluck.measureAgain")
              : t("intonation.cell.measure")
          }
          onPress={() => {
            onPositionChange(null);
            onMeasure(position);
          }}
        />
      )}
    </>
  );

  return (
    <Sheet isOpen={position !== null} title={title} onClose={() => onPositionChange(null)}>
      <SheetBody footer={footer}>
        {position && <CellDetails {...mapProps} position={position} />}
      </SheetBody>
    </Sheet>
  );
}
