import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionRow,
  Chip,
  ControlRow,
  HStack,
  OptionRow,
  RowGroup,
  Section,
  Sheet,
  SheetBody,
  SwitchRow,
} from "@/components/ui";
import {
  BRIDGE_TYPES,
  type BridgeType,
  PICKUP_POSITIONS,
  type PickupPosition,
} from "@/lib/setup/guitar";

import type { DraftProps } from "./draft";

export function HardwareSection({ draft, onChange }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const [isBridgeOpen, setIsBridgeOpen] = useState(false);
  const hasPickup = (position: PickupPosition): boolean => draft.pickupPositions.includes(position);

  function selectBridge(bridgeType: BridgeType): void {
    onChange({ bridgeType });
    setIsBridgeOpen(false);
  }

  function togglePickup(toggledPosition: PickupPosition): void {
    const pickupPositions = PICKUP_POSITIONS.filter((position) =>
      position === toggledPosition ? !hasPickup(position) : hasPickup(position),
    );
    onChange({ pickupPositions });
  }

  return (
    <Section title={t("guitars.hardware")}>
      <RowGroup>
        <ActionRow
          title={t("guitars.bridge")}
          value={t(`guitars.bridges.${draft.bridgeType}.name`)}
          hasChevron
          onPress={() => setIsBridgeOpen(true)}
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
      <Sheet
        isOpen={isBridgeOpen}
        title={t("guitars.bridge")}
        onClose={() => setIsBridgeOpen(false)}
      >
        <SheetBody>
          <RowGroup>
            {BRIDGE_TYPES.map((bridgeType) => (
              <OptionRow
                key={bridgeType}
                title={t(`guitars.bridges.${bridgeType}.name`)}
                subtitle={t(`guitars.bridges.${bridgeType}.description`)}
                isSelected={bridgeType === draft.bridgeType}
                onPress={() => selectBridge(bridgeType)}
              />
            ))}
          </RowGroup>
        </SheetBody>
      </Sheet>
    </Section>
  );
}
