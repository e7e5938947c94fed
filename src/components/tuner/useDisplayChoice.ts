import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useProGate } from "@/hooks/useProGate";
import { selectDisplay } from "@/store/scale/selectors";
import { type Settings, SETTINGS_SCHEMA, updateSettings } from "@/store/settings/slice";

import type { SingleChoiceProps } from "../ui";

const PRO_FEATURES = { led: "ledDisplay", wave: "waveDisplay" } as const;

interface DisplayChoice extends SingleChoiceProps<Settings["display"]> {
  isLocked: (display: Settings["display"]) => boolean;
}

/** Returns the props of a control that chooses the display, and asks for Pro where it is needed. */
export function useDisplayChoice(): DisplayChoice {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isPro, runWithPro } = useProGate();

  return {
    options: SETTINGS_SCHEMA.shape.display.options.map((value) => ({
      value,
      label: t(`tuner.displays.${value}`),
    })),
    value: useAppSelector(selectDisplay),
    isLocked: (display) => !isPro && display in PRO_FEATURES,
    onChange(display) {
      if (display === "needle") dispatch(updateSettings({ display }));
      else runWithPro(PRO_FEATURES[display], () => dispatch(updateSettings({ display })));
    },
  };
}
