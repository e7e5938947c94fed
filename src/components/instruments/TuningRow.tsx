import PencilIcon from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Tuning } from "@/data/instruments";
import { canBreakStrings } from "@/data/instruments/pitchLimits";
import { useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useTuningSummary } from "@/hooks/useTuningSummary";
import { selectIsPro } from "@/store/entitlement/selectors";
import { createStylesHook, SPACING } from "@/themes";

import { IconButton, OptionRow } from "../ui";

interface TuningRowProps {
  tuning: Tuning;
  isSelected: boolean;
  onPress: () => void;
  /** Offered for a custom tuning. */
  onEdit: () => void;
}

export function TuningRow({ tuning, onEdit, ...optionProps }: TuningRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useAppSelector(selectIsPro);
  const name = useInstrumentNames().getTuningName(tuning);
  const summarizeTuning = useTuningSummary();
  const notes = summarizeTuning(tuning);

  return (
    <View style={styles.row}>
      <View style={styles.option}>
        <OptionRow
          {...optionProps}
          title={name}
          subtitle={canBreakStrings(tuning) ? t("instruments.tension.summary", { notes }) : notes}
          hasProBadge={tuning.pro && !isPro}
        />
      </View>
      {tuning.isCustom && (
        <View style={styles.editButton}>
          <IconButton
            icon={PencilIcon}
            accessibilityLabel={t("instruments.custom.editLabel", { name })}
            onPress={onEdit}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row" },
  option: { flex: 1 },
  editButton: {
    justifyContent: "center",
    paddingLeft: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: palette.separator,
  },
}));
