import MinusIcon from "lucide-react-native/icons/minus";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { MAX_FONT_SCALE } from "@/themes";

import { IconButton } from "./IconButton";
import { HStack } from "./layout";
import { Text } from "./Text";

interface StepperProps {
  /** Completes the buttons' accessibility labels: "Increase capo". */
  name: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  valueLabel?: string;
}

/** Steps an integer by one. */
export function Stepper({
  name,
  value,
  minimum,
  maximum,
  onChange,
  valueLabel = String(value),
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  useChangeAnnouncement(valueLabel);

  return (
    <HStack>
      <IconButton
        icon={MinusIcon}
        accessibilityLabel={t("common.decrease", { name })}
        hasHaptic
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="headline"
        isCentered
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={styles.value}
      >
        {valueLabel}
      </Text>
      <IconButton
        icon={PlusIcon}
        accessibilityLabel={t("common.increase", { name })}
        hasHaptic
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 48 },
});
