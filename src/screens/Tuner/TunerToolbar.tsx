import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TuningChip } from "@/components/instruments/TuningChip";
import { HStack, SegmentedControl } from "@/components/ui";
import { useAppDispatch, useSetting } from "@/hooks/useAppStore";
import { SETTINGS_SCHEMA, updateSettings } from "@/store/settings/slice";

export function TunerToolbar(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <HStack gap="xs" justify="space-between">
      <TuningChip />
      <SegmentedControl
        options={SETTINGS_SCHEMA.shape.mode.options.map((value) => ({
          value,
          label: t(`advanced.modes.${value}`),
        }))}
        value={useSetting("mode")}
        onChange={(mode) => dispatch(updateSettings({ mode }))}
        style={styles.mode}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  mode: { width: "48%", minWidth: 156, maxWidth: 220 },
});
