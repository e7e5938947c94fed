import CableIcon from "lucide-react-native/icons/cable";
import CircleQuestionMarkIcon from "lucide-react-native/icons/circle-question-mark";
import HandIcon from "lucide-react-native/icons/hand";
import HashIcon from "lucide-react-native/icons/hash";
import LanguagesIcon from "lucide-react-native/icons/languages";
import MusicIcon from "lucide-react-native/icons/music";
import RulerIcon from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppVersion } from "@/components/AppVersion";
import { InputPreferenceRow } from "@/components/input/InputPreferenceRow";
import { SwitchSettingRow } from "@/components/menu/settingRows";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { RowGroup, Section } from "@/components/ui";

import { ChoiceSheetRow } from "./ChoiceSheetRow";
import { DisplayPicker } from "./DisplayPicker";
import { ResetToursRow } from "./ResetToursRow";
import { ThemePicker } from "./ThemePicker";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreen
      title={t("settings.title")}
      tour={{ id: "Settings", steps: t("settings.tour", { returnObjects: true }) }}
    >
      <Section title={t("settings.sections.theme")}>
        <TourTarget name="theme">
          <ThemePicker />
        </TourTarget>
      </Section>
      <Section title={t("settings.sections.display")}>
        <DisplayPicker />
      </Section>
      <Section title={t("settings.sections.playing")}>
        <RowGroup>
          <TourTarget name="notes">
            <ChoiceSheetRow name="noteNames" icon={MusicIcon} />
            <ChoiceSheetRow name="spelling" icon={HashIcon} />
          </TourTarget>
          <SwitchSettingRow name="isLeftHanded" icon={HandIcon} />
        </RowGroup>
      </Section>
      <Section title={t("microphone.picker.title")}>
        <RowGroup>
          <InputPreferenceRow icon={CableIcon} />
        </RowGroup>
      </Section>
      <Section title={t("settings.sections.region")}>
        <RowGroup>
          <ChoiceSheetRow name="language" icon={LanguagesIcon} />
          <ChoiceSheetRow name="units" icon={RulerIcon} />
        </RowGroup>
      </Section>
      <Section title={t("settings.sections.tours")}>
        <TourTarget name="tours">
          <RowGroup>
            <SwitchSettingRow name="areToursEnabled" icon={CircleQuestionMarkIcon} />
            <ResetToursRow />
          </RowGroup>
        </TourTarget>
      </Section>
      <AppVersion />
    </StackScreen>
  );
}
