import type { LucideIcon } from "lucide-react-native";
import AudioLinesIcon from "lucide-react-native/icons/audio-lines";
import GuitarIcon from "lucide-react-native/icons/guitar";
import ListMusicIcon from "lucide-react-native/icons/list-music";
import WrenchIcon from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HStack, Text, VStack } from "@/components/ui";
import { usePalette } from "@/themes";

/** `feature` names the picture that stands for the benefit. */
export const PRO_BENEFITS = [
  { name: "workshop", icon: WrenchIcon, feature: "intonationMap" },
  { name: "tuner", icon: AudioLinesIcon, feature: "strum" },
  { name: "instruments", icon: GuitarIcon, feature: "instruments" },
  { name: "practice", icon: ListMusicIcon, feature: "stageMode" },
] as const;

export function Benefit({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  const palette = usePalette();

  return (
    <HStack gap="md">
      <Icon size={20} strokeWidth={1.8} color={palette.inTune} />
      <VStack isFlexible>
        <Text variant="callout">{text}</Text>
      </VStack>
    </HStack>
  );
}

export function ProBenefits(): ReactElement {
  const { t } = useTranslation();

  return (
    <VStack gap="sm">
      {PRO_BENEFITS.map(({ name, icon }) => (
        <Benefit key={name} icon={icon} text={t(`pro.benefits.${name}`)} />
      ))}
    </VStack>
  );
}
