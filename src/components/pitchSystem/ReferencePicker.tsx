import MinusIcon from "lucide-react-native/icons/minus";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  ChipGroup,
  HStack,
  IconButton,
  Section,
  SheetBody,
  Slider,
  Text,
  VStack,
} from "@/components/ui";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useSetting } from "@/hooks/useAppStore";
import { useNumberFormat } from "@/hooks/useNumberFormat";
import { usePitchFormat } from "@/hooks/usePitchFormat";
import { calculateCents } from "@/lib/music/cents";
import { STANDARD_REFERENCE_HZ } from "@/lib/music/note";
import { REFERENCE_RANGE_HZ, updateSettings } from "@/store/settings/slice";

const STEP_HZ = 0.1;
const COMMON_REFERENCES_HZ = [415, 432, 442, 443];

/** The body of a sheet. `children` are further sections. */
export function ReferencePicker({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatSigned } = useNumberFormat();
  const { formatFrequency } = usePitchFormat();
  const dispatch = useAppDispatch();
  const referenceHz = useSetting("refHz");
  const { minimum, maximum } = REFERENCE_RANGE_HZ;
  const name = t("advanced.reference.title");
  const standardFrequency = formatFrequency(STANDARD_REFERENCE_HZ, 0);

  function setReference(frequencyHz: number): void {
    // The native slider reports single-precision values, such as 432.100006.
    dispatch(updateSettings({ refHz: Number(frequencyHz.toFixed(1)) }));
  }

  const frequency = formatFrequency(referenceHz);
  useChangeAnnouncement(frequency);

  return (
    <SheetBody
      footer={
        <Button
          label={t("advanced.reference.reset", { frequency: standardFrequency })}
          variant="secondary"
          isDisabled={referenceHz === STANDARD_REFERENCE_HZ}
          onPress={() => setReference(STANDARD_REFERENCE_HZ)}
        />
      }
    >
      <Card>
        <HStack>
          <IconButton
            icon={MinusIcon}
            accessibilityLabel={t("common.decrease", { name })}
            hasHaptic
            isDisabled={referenceHz <= minimum}
            onPress={() => setReference(referenceHz - STEP_HZ)}
          />
          <VStack align="center" isFlexible>
            <Text variant="largeTitle" isTabular numberOfLines={1} adjustsFontSizeToFit>
              {frequency}
            </Text>
          </VStack>
          <IconButton
            icon={PlusIcon}
            accessibilityLabel={t("common.increase", { name })}
            hasHaptic
            isDisabled={referenceHz >= maximum}
            onPress={() => setReference(referenceHz + STEP_HZ)}
          />
        </HStack>
        <Text variant="callout" color="secondaryLabel" isCentered isTabular>
          {referenceHz === STANDARD_REFERENCE_HZ
            ? t("advanced.reference.standard")
            : t("advanced.reference.offset", {
                value: formatSigned(calculateCents(referenceHz, STANDARD_REFERENCE_HZ), 1),
                frequency: standardFrequency,
              })}
        </Text>
        <HStack>
          <Text variant="caption" color="secondaryLabel">
            {minimum}
          </Text>
          <Slider
            accessibilityLabel={name}
            value={referenceHz}
            minimumValue={minimum}
            maximumValue={maximum}
            step={STEP_HZ}
            onValueChange={setReference}
          />
          <Text variant="caption" color="secondaryLabel">
            {maximum}
          </Text>
        </HStack>
      </Card>
      <Section title={t("advanced.reference.common")}>
        <ChipGroup
          options={COMMON_REFERENCES_HZ.map((value) => ({ value, label: String(value) }))}
          value={referenceHz}
          onChange={setReference}
        />
      </Section>
      {children}
    </SheetBody>
  );
}
