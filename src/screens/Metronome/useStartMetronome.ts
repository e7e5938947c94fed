import VolumeOffIcon from "lucide-react-native/icons/volume-off";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useShowToast } from "@/components/ui";
import { useServices } from "@/hooks/useServices";
import { selectPattern } from "@/store/metronome/selectors";
import type { RootState } from "@/store/rootReducer";

/** Returns a function that plays the stored pattern, and tells the player when that fails. */
export function useStartMetronome(): () => void {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const { metronome } = useServices();
  const showToast = useShowToast();

  return () => {
    metronome
      .start(selectPattern(store.getState()))
      .catch(() => showToast({ icon: VolumeOffIcon, message: t("metronome.startFailed") }));
  };
}
