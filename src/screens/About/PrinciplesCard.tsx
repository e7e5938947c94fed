import EyeOffIcon from "lucide-react-native/icons/eye-off";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, HStack, IconWell, Text, VStack } from "@/components/ui";

const PRINCIPLES = [
  { name: "noTracking", icon: EyeOffIcon },
  { name: "onDevice", icon: SmartphoneIcon },
  { name: "offline", icon: WifiOffIcon },
] as const;

export function PrinciplesCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      {PRINCIPLES.map(({ name, icon }) => (
        <HStack key={name} accessible gap="md">
          <IconWell icon={icon} size={44} />
          <VStack gap="xxs" isFlexible>
            <Text variant="bodyStrong">{t(`about.principles.${name}.title`)}</Text>
            <Text variant="callout" color="secondaryLabel">
              {t(`about.principles.${name}.message`)}
            </Text>
          </VStack>
        </HStack>
      ))}
    </Card>
  );
}
