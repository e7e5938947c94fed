import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, SheetBody, Text, TextField, useDiscardGuard } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useUnits } from "@/hooks/useUnits";
import { TYPED_RELIEF_RANGE } from "@/lib/neck/relief";
import type { LengthRange } from "@/lib/units/parseLength";
import { resetReliefTarget, setReliefTarget } from "@/store/reliefTargets/slice";

const LIMITS = ["minimum", "maximum"] as const;

interface TargetFormProps {
  profileId: string;
  target: LengthRange;
  onDone: () => void;
}

export function TargetForm({ profileId, target, onDone }: TargetFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { lengthUnit, formatLengthValue, parseLengthInput } = useUnits();
  const [initialTexts] = useState({
    minimum: formatLengthValue(target.minimumMm),
    maximum: formatLengthValue(target.maximumMm),
  });
  const [texts, setTexts] = useState(initialTexts);
  const [errors, setErrors] = useState<Partial<typeof texts>>({});
  useDiscardGuard(texts !== initialTexts);

  function saveTarget(): void {
    const minimum = parseLengthInput(texts.minimum, TYPED_RELIEF_RANGE);
    const maximum = parseLengthInput(texts.maximum, TYPED_RELIEF_RANGE);
    if (minimum.error !== undefined || maximum.error !== undefined)
      return setErrors({ minimum: minimum.error, maximum: maximum.error });
    if (maximum.lengthMm <= minimum.lengthMm)
      return setErrors({ maximum: t("neck.target.orderError") });

    dispatch(
      setReliefTarget({
        profileId,
        target: { minimumMm: minimum.lengthMm, maximumMm: maximum.lengthMm },
      }),
    );
    onDone();
  }

  function resetTarget(): void {
    dispatch(resetReliefTarget(profileId));
    onDone();
  }

  const footer = (
    <>
      <Button label={t("common.save")} onPress={saveTarget} />
      <Button variant="plain" isCompact label={t("neck.target.reset")} onPress={resetTarget} />
    </>
  );

  return (
    <SheetBody footer={footer}>
      <Text variant="callout" color="secondaryLabel">
        {t("neck.target.message")}
      </Text>
      {LIMITS.map((limit) => (
        <TextField
          key={limit}
          label={t(`neck.target.${limit}`)}
          error={errors[limit]}
          unit={lengthUnit}
          inputMode="decimal"
          value={texts[limit]}
          onChangeText={(text) => setTexts({ ...texts, [limit]: text })}
        />
      ))}
    </SheetBody>
  );
}
