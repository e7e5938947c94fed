import type { LucideIcon } from "lucide-react-native";
import CameraOffIcon from "lucide-react-native/icons/camera-off";
import ContrastIcon from "lucide-react-native/icons/contrast";
import CrosshairIcon from "lucide-react-native/icons/crosshair";
import ImagesIcon from "lucide-react-native/icons/images";
import MoveVerticalIcon from "lucide-react-native/icons/move-vertical";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import SunIcon from "lucide-react-native/icons/sun";
import VibrateIcon from "lucide-react-native/icons/vibrate";
import ZoomInIcon from "lucide-react-native/icons/zoom-in";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button, HStack, StateIcon, Text, VStack } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { RejectionReason } from "@/lib/neck";
import { SPACING } from "@/themes";

import { CaptureFrame } from "./CaptureFrame";

export type CaptureProblem = RejectionReason | "picturesDisagree" | "cameraFailed";

const ICONS: Record<CaptureProblem, LucideIcon> = {
  elevationOutOfRange: MoveVerticalIcon,
  underexposed: SunIcon,
  neckTooSmall: ZoomInIcon,
  stringNotDetected: ScanLineIcon,
  fretsNotDetected: CrosshairIcon,
  blurred: VibrateIcon,
  lowContrast: ContrastIcon,
  lowFitConfidence: MoveVerticalIcon,
  picturesDisagree: ImagesIcon,
  cameraFailed: CameraOffIcon,
};

interface ProblemViewProps {
  problem: CaptureProblem;
  onRetake: () => void;
  onMoveMarkers: () => void;
}

export function ProblemView({ problem, onRetake, onMoveMarkers }: ProblemViewProps): ReactElement {
  const { t } = useTranslation();
  const canMoveMarkers = problem === "fretsNotDetected" || problem === "neckTooSmall";
  const title = t(`neck.problems.${problem}.title`);
  useAnnouncement(title);

  return (
    <CaptureFrame title={null}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <StateIcon icon={ICONS[problem]} color="warning" />
        <VStack accessible gap="sm" style={styles.text}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondaryLabel">{t(`neck.problems.${problem}.message`)}</Text>
        </VStack>
      </ScrollView>
      <HStack style={styles.actions}>
        {canMoveMarkers && (
          <Button
            variant="secondary"
            isFlexible
            label={t("neck.moveMarkers")}
            onPress={onMoveMarkers}
          />
        )}
        <Button
          isFlexible
          label={t(problem === "cameraFailed" ? "common.tryAgain" : "neck.takeAnother")}
          onPress={onRetake}
        />
      </HStack>
    </CaptureFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
  },
  text: { flexShrink: 1, maxWidth: 380 },
  actions: { width: "100%", maxWidth: 540, alignSelf: "center" },
});
