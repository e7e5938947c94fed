import { useNavigation } from "@react-navigation/native";
import CameraIcon from "lucide-react-native/icons/camera";
import CameraOffIcon from "lucide-react-native/icons/camera-off";
import GaugeIcon from "lucide-react-native/icons/gauge";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { GlossaryLinks } from "@/components/glossary/GlossaryLinks";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { Button, Notice, Sheet } from "@/components/ui";
import { useServices } from "@/hooks/useServices";
import type { Guitar } from "@/store/profiles/selectors";

import type { NewReading } from "../useReliefSession";
import { FeelerGaugeForm } from "./FeelerGaugeForm";
import { SetupInstructions } from "./SetupInstructions";
import { useCameraPermission } from "./useCameraPermission";

interface GuideProps {
  guitar: Guitar;
  needsRetuning: boolean;
  onOpenCamera: () => void;
  onMeasured: (reading: NewReading) => void;
}

export function Guide({
  guitar,
  needsRetuning,
  onOpenCamera,
  onMeasured,
}: GuideProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { isDenied, requestPermission } = useCameraPermission();
  const [isFormOpen, setIsFormOpen] = useState(false);

  async function openCamera(): Promise<void> {
    if (await requestPermission()) onOpenCamera();
  }

  const footer = (
    <>
      <TourTarget name="camera">
        <Button
          icon={CameraIcon}
          label={t("neck.guide.openCamera")}
          isDisabled={isDenied}
          onPress={openCamera}
        />
      </TourTarget>
      <TourTarget name="feelerGauge">
        <Button
          variant="secondary"
          label={t("neck.guide.typeValue")}
          onPress={() => setIsFormOpen(true)}
        />
      </TourTarget>
    </>
  );

  return (
    <StackScreen
      title={t("workshop.tools.NeckRelief")}
      tour={{ id: "NeckRelief", steps: t("neck.guide.tour", { returnObjects: true }) }}
      footer={footer}
    >
      {needsRetuning && (
        <Notice
          icon={GaugeIcon}
          iconColor="inTune"
          {...t("neck.guide.retune", { returnObjects: true })}
          trailing={
            <Button
              isCompact
              label={t("neck.guide.openTuner")}
              onPress={() => navigation.navigate("GuitarTuner")}
            />
          }
        />
      )}
      {isDenied && (
        <Notice
          icon={CameraOffIcon}
          iconColor="outOfTune"
          {...t("neck.guide.denied", { returnObjects: true })}
          trailing={
            <Button isCompact label={t("common.openSettings")} onPress={system.openSettings} />
          }
        />
      )}
      <SetupInstructions scaleLengthMm={guitar.scaleLengthMm} />
      <GlossaryLinks termIds={["relief", "trussRod", "feelerGauge"]} />
      <Sheet
        isOpen={isFormOpen}
        title={t("neck.feelerGauge.title")}
        onClose={() => setIsFormOpen(false)}
      >
        <FeelerGaugeForm onSubmit={onMeasured} />
      </Sheet>
    </StackScreen>
  );
}
