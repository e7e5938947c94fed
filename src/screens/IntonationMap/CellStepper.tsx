import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui";
import { StringOrderRow } from "@/components/workshop/StringOrderRow";
import { useSetting } from "@/hooks/useAppStore";
import type { CellPosition, IntonationMap } from "@/lib/setup/intonation/map";
import { SPACING } from "@/themes";

interface CellStepperProps {
  map: IntonationMap;
  position: CellPosition;
  onChange: (position: CellPosition) => void;
}

/** Arrows to the four neighbouring cells, which are smaller than a thumb. */
export function CellStepper({
  map,
  position: { stringIndex, fret },
  onChange,
}: CellStepperProps): ReactElement {
  const { t } = useTranslation();
  const [bassIcon, trebleIcon] = useSetting("isLeftHanded")
    ? [ChevronRightIcon, ChevronLeftIcon]
    : [ChevronLeftIcon, ChevronRightIcon];
  const steps = [
    { name: "previousString", icon: bassIcon, next: { stringIndex: stringIndex - 1, fret } },
    { name: "previousFret", icon: ChevronUpIcon, next: { stringIndex, fret: fret - 1 } },
    { name: "nextFret", icon: ChevronDownIcon, next: { stringIndex, fret: fret + 1 } },
    { name: "nextString", icon: trebleIcon, next: { stringIndex: stringIndex + 1, fret } },
  ] as const;

  return (
    <StringOrderRow gap="lg" justify="center" style={styles.stepper}>
      {steps.map(({ name, icon, next }) => (
        <IconButton
          key={name}
          icon={icon}
          size={48}
          accessibilityLabel={t(`intonation.cell.steps.${name}`)}
          isDisabled={map[next.stringIndex]?.cells[next.fret] === undefined}
          hasHaptic
          onPress={() => onChange(next)}
        />
      ))}
    </StringOrderRow>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingBottom: SPACING.sm },
});
