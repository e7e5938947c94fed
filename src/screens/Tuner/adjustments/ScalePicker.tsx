import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TemperamentPicker } from "@/components/pitchSystem/TemperamentPicker";
import { HStack, ProBadge, SegmentedControl, SheetBody, Text } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsPro } from "@/store/entitlement/selectors";
import { selectMakamScale } from "@/store/scale/selectors";
import { SPACING } from "@/themes";

import { MakamPicker } from "./MakamPicker";

const SCALE_KINDS = ["western", "turkish", "arabic"] as const;

export function ScalePicker(): ReactElement {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const activeTradition = useAppSelector(selectMakamScale)?.makam.tradition;
  const [kind, setKind] = useState<(typeof SCALE_KINDS)[number]>(activeTradition ?? "western");

  return (
    <SheetBody>
      <SegmentedControl
        options={SCALE_KINDS.map((value) => ({ value, label: t(`scale.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <HStack justify="space-between" style={styles.description}>
        <Text variant="callout" color="secondaryLabel">
          {t(`scale.descriptions.${kind}`)}
        </Text>
        {!isPro && <ProBadge />}
      </HStack>
      {kind === "western" ? <TemperamentPicker /> : <MakamPicker tradition={kind} />}
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: SPACING.xs },
});
