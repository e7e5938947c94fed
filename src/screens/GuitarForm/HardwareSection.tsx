import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Chip,
  ControlRow,
  HStack,
  OptionSheetRow,
  RowGroup,
  Section,
  SwitchRow,
} from "@/components/ui";
import { BRIDGE_TYPES, PICKUP_POSITIONS, type PickupPosition } from "@/lib/setup/guitar";

import type { DraftProps } from "./draft";

export function HardwareSection({ draft, onChange }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const hasPickup = (position: PickupPosition): boolean => draft.pickupPositions.includes(position);

  function togglePickup(toggledPosition: PickupPosition): void {
    const pickupPositions = PICKUP_POSITIONS.filter((position) =>
      position === toggledPosition ? !hasPickup(position) : hasPickup(position),
    );
    onChange({ pickupPositions });
  }

  return (
    <Section title={t("guitars.hardware")}>
      <RowGroup>
        <OptionSheetRow
          title={t("guitars.bridge")}
          options={BRIDGE_TYPES.map((value) => ({
            value,
            label: t(`guitars.bridges.${value}.name`),
          }))}
          value={draft.bridgeType}
          onChange={(bridgeType) => onChange({ bridgeType })}
          getDescription={(bridgeType) => t(`guitars.bridges.${bridgeType}.description`)}
        />
        <SwitchRow
          title={t("guitars.trussRod")}
          subtitle={t("guitars.trussRodHint")}
          isOn={draft.hasTrussRod}
          onChange={(hasTrussRod) => onChange({ hasTrussRod })}
        />
        <ControlRow title={t("guitars.pickups")}>
          <HStack gap="xs">
            {PICKUP_POSITIONS.map((position) => (
              <Chip
                key={position}
                label={t(`guitars.pickupPositions.${position}`)}
                isSelected={hasPickup(position)}
                onPress={() => togglePickup(position)}
              />
            ))}
          </HStack>
        </ControlRow>
      </RowGroup>
    </Section>
  );
}
