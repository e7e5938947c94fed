import CrosshairIcon from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useDisplayChoice } from "@/components/tuner/useDisplayChoice";
import { Chip, HStack, SegmentedControl } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useProGate } from "@/hooks/useProGate";
import { selectIsPrecisionOn } from "@/store/scale/selectors";
import { updateScale } from "@/store/scale/slice";

export function DisplayControls(): ReactElement {
  const displayChoice = useDisplayChoice();

  return (
    <HStack isWrapping>
      <SegmentedControl {...displayChoice} style={styles.displayChoice} />
      <PrecisionChip />
    </HStack>
  );
}

export function PrecisionChip(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isPro, runWithPro } = useProGate();
  const isPrecisionOn = useAppSelector(selectIsPrecisionOn);

  return (
    <Chip
      label={t("advanced.precision")}
      icon={isPro ? CrosshairIcon : undefined}
      hasProBadge={!isPro}
      isSelected={isPrecisionOn}
      onPress={() =>
        runWithPro("precision", () => dispatch(updateScale({ isPrecisionOn: !isPrecisionOn })))
      }
    />
  );
}

const styles = StyleSheet.create({
  displayChoice: { width: 156, flexGrow: 1 },
});
