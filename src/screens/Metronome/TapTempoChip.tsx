import PointerIcon from "lucide-react-native/icons/pointer";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { usePressInAction } from "@/hooks/usePressInAction";
import { useServices } from "@/hooks/useServices";
import { appendTap, calculateTappedBpm } from "@/lib/metronome/tapTempo";
import { setBpm } from "@/store/metronome/slice";

export function TapTempoChip(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const tapTimesMsRef = useRef<number[]>([]);

  const pressHandlers = usePressInAction(() => {
    tapTimesMsRef.current = appendTap(tapTimesMsRef.current, clock.getNowMs());
    const bpm = calculateTappedBpm(tapTimesMsRef.current);
    if (bpm !== null) dispatch(setBpm(bpm));
  });

  return (
    <Chip
      icon={PointerIcon}
      label={t("metronome.tempo.tap")}
      accessibilityLabel={t("metronome.tempo.tapLabel")}
      {...pressHandlers}
    />
  );
}
