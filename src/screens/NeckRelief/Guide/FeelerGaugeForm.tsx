import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Rect } from "react-native-svg";

import { HandedCanvas } from "@/components/drawing/HandedCanvas";
import { Button, SheetBody, Text, TextField, useDiscardGuard } from "@/components/ui";
import { getFretX, NeckProfile, STRING_Y } from "@/components/workshop/NeckProfile";
import { useUnits } from "@/hooks/useUnits";
import { TYPED_RELIEF_RANGE } from "@/lib/neck/relief";
import { STRING_HEIGHT_RANGE } from "@/lib/setup/stringHeight";
import { usePalette } from "@/themes";

import type { NewReading } from "../useReliefSession";

function FeelerGaugeDrawing(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <HandedCanvas
      height={90}
      labels={[
        { text: t("neck.feelerGauge.capo"), x: getFretX(1) - 6, y: 10 },
        { text: t("neck.feelerGauge.blade"), x: getFretX(7), y: 26, color: "inTune" },
        { text: t("neck.feelerGauge.finger"), x: getFretX(14) - 8, y: 10 },
      ]}
    >
      <NeckProfile bow={9} />
      <Rect
        x={getFretX(1) - 12}
        y={STRING_Y - 18}
        width={12}
        height={17}
        rx={4}
        fill={palette.metal}
      />
      <Rect
        x={getFretX(7) - 16}
        y={STRING_Y + 2}
        width={32}
        height={8}
        rx={3}
        fill={palette.inTune}
      />
      <Circle cx={getFretX(14) - 8} cy={STRING_Y - 10} r={9} fill={palette.metal} />
    </HandedCanvas>
  );
}

export function FeelerGaugeForm({
  onSubmit,
}: {
  onSubmit: (reading: NewReading) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { lengthUnit, parseLengthInput } = useUnits();
  const [reliefText, setReliefText] = useState("");
  const [actionText, setActionText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  useDiscardGuard(reliefText !== "" || actionText !== "");

  const relief = parseLengthInput(reliefText, TYPED_RELIEF_RANGE);
  const action =
    actionText.trim() === "" ? null : parseLengthInput(actionText, STRING_HEIGHT_RANGE);

  function submitForm(): void {
    setIsSubmitted(true);
    if (relief.error !== undefined || action?.error !== undefined) return;
    onSubmit({
      method: "feelerGauge",
      reliefMm: relief.lengthMm,
      actionMm12: action?.lengthMm ?? null,
    });
  }

  return (
    <SheetBody footer={<Button label={t("neck.feelerGauge.submit")} onPress={submitForm} />}>
      <FeelerGaugeDrawing />
      <Text variant="callout" color="secondaryLabel">
        {t("neck.feelerGauge.instructions")}
      </Text>
      <TextField
        label={t("neck.feelerGauge.relief")}
        hint={t("neck.feelerGauge.reliefHint")}
        error={isSubmitted ? relief.error : undefined}
        unit={lengthUnit}
        inputMode="decimal"
        value={reliefText}
        onChangeText={setReliefText}
      />
      <TextField
        label={t("neck.result.stringHeight")}
        hint={t("neck.feelerGauge.heightHint")}
        error={isSubmitted ? action?.error : undefined}
        unit={lengthUnit}
        inputMode="decimal"
        value={actionText}
        onChangeText={setActionText}
      />
    </SheetBody>
  );
}
