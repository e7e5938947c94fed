import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TourTarget } from "@/components/tour";
import { SegmentedControl } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { DRONE_TYPES } from "@/lib/tones/drone";
import { updateIntervals } from "@/store/tones/slice";

import { ToneScreen } from "../ToneScreen";
import { useTonePlayback } from "../useTonePlayback";
import { TuningPanel } from "./TuningPanel";

export function DroneScreen(): ReactElement {
  const { t } = useTranslation();
  const playback = useTonePlayback("drone");
  const droneType = useAppSelector((state) => state.tones.drone.type);

  return (
    <ToneScreen
      playback={playback}
      tour={{ id: "Drone", steps: t("tones.drone.tour", { returnObjects: true }) }}
    >
      <TourTarget name="types">
        <SegmentedControl
          options={DRONE_TYPES.map((value) => ({ value, label: t(`tones.drone.types.${value}`) }))}
          value={droneType}
          onChange={(type) => playback.changeSound(updateIntervals({ type }))}
        />
      </TourTarget>
      <TuningPanel tones={playback.sound.tones} isPlaying={playback.isPlaying} />
    </ToneScreen>
  );
}
