import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  createCardSurface,
  Notice,
  Sheet,
  SheetBody,
  Text,
  Touchable,
  VStack,
} from "@/components/ui";
import { listFixes } from "@/lib/setup/intonation/diagnosis";
import { createStylesHook, MAX_FONT_SCALE, SPACING, usePalette } from "@/themes";

import { FixCard } from "./FixCard";
import type { MapProps } from "./mapProps";
import { useFixFormat } from "./useFixFormat";

/** One line of fixes, which opens them in working order. */
export function FixSummary(mapProps: MapProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const formatFix = useFixFormat(mapProps);
  const [isOpen, setIsOpen] = useState(false);
  const fixes = listFixes(mapProps.map).map(formatFix);
  if (fixes.length === 0)
    return <Notice icon={CircleCheckIcon} iconColor="inTune" title={t("intonation.noFixes")} />;

  const title = t("pluck.summary.map.faults", { count: fixes.length });
  const names = fixes.map((fix) => fix.name).join(" · ");
  return (
    <>
      <Touchable
        accessibilityLabel={`${title}, ${names}`}
        onPress={() => setIsOpen(true)}
        style={styles.summary}
      >
        <TriangleAlertIcon size={20} color={palette.warning} />
        <VStack gap="xxs" isFlexible>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {title}
          </Text>
          <Text
            variant="callout"
            color="secondaryLabel"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {names}
          </Text>
        </VStack>
        <ChevronRightIcon size={18} color={palette.secondaryLabel} />
      </Touchable>
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <SheetBody>
          <Text variant="callout" color="secondaryLabel" isCentered>
            {t("intonation.workingOrder")}
          </Text>
          {fixes.map((fix, index) => (
            <FixCard key={fix.name} fix={fix} number={index + 1} />
          ))}
        </SheetBody>
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  summary: {
    ...createCardSurface(palette),
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
}));
