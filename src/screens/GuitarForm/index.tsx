import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { Button, DiscardSheet, Text, TextField, type TextFieldHandle } from "@/components/ui";
import { DeleteGuitarSheet } from "@/components/workshop/DeleteGuitarSheet";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { createId } from "@/store/createId";
import { setCurrentProfile } from "@/store/profiles/selectionSlice";
import { selectGuitars } from "@/store/profiles/selectors";
import { MAX_NAME_LENGTH, type Profile, saveProfile } from "@/store/profiles/slice";
import { SPACING } from "@/themes";
import type { RootStackParamList } from "@/types/routes";

import { findNameError, parseDraft } from "./draft";
import { HardwareSection } from "./HardwareSection";
import { InstrumentSection } from "./InstrumentSection";
import { PresetStrip } from "./PresetStrip";
import { StringLifeSection } from "./StringLifeSection";
import { StringsSection } from "./StringsSection";
import { useDraft } from "./useDraft";

export function GuitarFormScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, "GuitarForm">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const guitar = useAppSelector((state) =>
    selectGuitars(state).find(({ id }) => id === route.params?.profileId),
  );
  const [profileId] = useState(() => guitar?.id ?? createId());
  const isNew = profileId !== route.params?.profileId;
  const { draft, hasChanges, presetId, changeDraft, applyPreset } = useDraft(guitar);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { sheetProps, disableGuard } = useLeaveGuard(hasChanges);
  const [profileToDelete, setProfileToDelete] = useState<Profile | null>(null);
  const nameRef = useRef<TextFieldHandle>(null);
  const scaleRef = useRef<TextFieldHandle>(null);
  const gaugesRef = useRef<TextFieldHandle>(null);

  function closeForm(): void {
    disableGuard();
    // The second press of a double tap arrives after the form has lost the focus.
    if (navigation.isFocused()) navigation.goBack();
  }

  function submitForm(): void {
    setIsSubmitted(true);
    const result = parseDraft(draft, profileId);
    if (result.status === "invalid") {
      const fieldRefs = { name: nameRef, scale: scaleRef, gauges: gaugesRef };
      fieldRefs[result.field].current?.focus();
      return;
    }
    dispatch(saveProfile(result.profile));
    if (isNew) dispatch(setCurrentProfile(profileId));
    closeForm();
  }

  const nameError = isSubmitted ? findNameError(draft.name) : null;
  const { presets, ...editSteps } = t("guitars.formTour", { returnObjects: true });

  return (
    <StackScreen
      title={t(isNew ? "guitars.newTitle" : "guitars.editTitle")}
      tour={{ id: "GuitarForm", steps: isNew ? { presets, ...editSteps } : editSteps }}
      footer={<Button label={t("common.save")} onPress={submitForm} />}
    >
      {isNew && (
        <TourTarget name="presets" style={styles.presets}>
          <Text variant="callout" color="secondaryLabel" style={styles.presetsLabel}>
            {t("guitars.presetsLabel")}
          </Text>
          <PresetStrip presetId={presetId} onSelect={applyPreset} />
        </TourTarget>
      )}
      <TextField
        ref={nameRef}
        label={t("guitars.name.label")}
        placeholder={t("guitars.name.placeholder")}
        error={
          nameError
            ? t(`guitars.name.errors.${nameError}`, { maximum: MAX_NAME_LENGTH })
            : undefined
        }
        value={draft.name}
        onChangeText={(name) => changeDraft({ name })}
        autoCorrect={false}
      />
      <InstrumentSection
        draft={draft}
        onChange={changeDraft}
        isSubmitted={isSubmitted}
        scaleRef={scaleRef}
      />
      <StringsSection
        draft={draft}
        onChange={changeDraft}
        isSubmitted={isSubmitted}
        gaugesRef={gaugesRef}
      />
      <TourTarget name="stringLife">
        <StringLifeSection draft={draft} onChange={changeDraft} />
      </TourTarget>
      <HardwareSection draft={draft} onChange={changeDraft} />
      {guitar && (
        <Button
          variant="danger"
          icon={TrashIcon}
          label={t("guitars.delete.action")}
          onPress={() => setProfileToDelete(guitar)}
        />
      )}
      <DeleteGuitarSheet
        profile={profileToDelete}
        onClose={() => setProfileToDelete(null)}
        onDeleted={closeForm}
      />
      <DiscardSheet {...sheetProps} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  presets: { gap: SPACING.xs, marginHorizontal: -SPACING.lg },
  presetsLabel: { paddingHorizontal: SPACING.lg + SPACING.xs },
});
