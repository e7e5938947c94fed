import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppVersion } from "@/components/AppVersion";
import { InputPreferenceRow } from "@/components/input/InputPreferenceRow";
import { AppearanceRow, ChoiceSettingRow, SwitchSettingRow } from "@/components/menu/settingRows";
import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { RowGroup, Section } from "@/components/ui";

import { DisplayRow } from "./DisplayRow";
import { ResetToursRow } from "./ResetToursRow";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreen
      title={t("settings.title")}
      tour={{ id: "Settings", steps: t("settings.tour", { returnObjects: true }) }}
    >
      <Section title={t("settings.sections.look")}>
        <TourTarget name="look">
          <RowGroup>
            <ChoiceSettingRow name="theme" />
            <AppearanceRow />
            <DisplayRow />
          </RowGroup>
        </TourTarget>
      </Section>
      <Section title={t("settings.sections.playing")}>
        <TourTarget name="playing">
          <RowGroup>
            <ChoiceSettingRow name="noteNames" />
            <ChoiceSettingRow name="spelling" />
            <SwitchSettingRow name="isLeftHanded" />
          </RowGroup>
        </TourTarget>
      </Section>
      <Section title={t("microphone.picker.title")}>
        <RowGroup>
          <InputPreferenceRow />
        </RowGroup>
      </Section>
      <Section title={t("settings.sections.region")}>
        <RowGroup>
          <ChoiceSettingRow name="language" />
          <ChoiceSettingRow name="units" />
        </RowGroup>
      </Section>
      <Section title={t("settings.sections.tours")}>
        <TourTarget name="tours">
          <RowGroup>
            <SwitchSettingRow name="areToursEnabled" />
            <ResetToursRow />
          </RowGroup>
        </TourTarget>
      </Section>
      <AppVersion />
    </StackScreen>
  );
}
