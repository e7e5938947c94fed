import { useNavigation } from "@react-navigation/native";
import GaugeIcon from "lucide-react-native/icons/gauge";
import GuitarIcon from "lucide-react-native/icons/guitar";
import PencilIcon from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, OptionRow, RowGroup, Section, Sheet, SheetBody, VStack } from "@/components/ui";
import { GuitarDrawing } from "@/components/workshop/GuitarDrawing";
import { useGuitarSummary } from "@/components/workshop/useGuitarSummary";
import { useOpenTuner } from "@/components/workshop/useOpenTuner";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { setCurrentProfile } from "@/store/profiles/selectionSlice";
import { type Guitar, selectGuitars } from "@/store/profiles/selectors";

interface GuitarSheetProps {
  guitar: Guitar;
  isOpen: boolean;
  onClose: () => void;
}

export function GuitarSheet({ guitar, isOpen, onClose }: GuitarSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const formatSummary = useGuitarSummary();
  const openTuner = useOpenTuner();
  const guitars = useAppSelector(selectGuitars);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} title={guitar.name} onClose={onClose}>
      <SheetBody>
        <VStack align="center">
          <GuitarDrawing guitar={guitar} width={240} />
        </VStack>
        <RowGroup>
          <ActionRow
            icon={GaugeIcon}
            title={t("guitars.tune")}
            hasChevron
            onPress={() => closeAndRun(() => openTuner(guitar))}
          />
          <ActionRow
            icon={PencilIcon}
            title={t("guitars.editTitle")}
            hasChevron
            onPress={() =>
              closeAndRun(() => navigation.navigate("GuitarForm", { profileId: guitar.id }))
            }
          />
          <ActionRow
            icon={GuitarIcon}
            title={t("guitars.title")}
            hasChevron
            onPress={() => closeAndRun(() => navigation.navigate("Guitars"))}
          />
        </RowGroup>
        {guitars.length > 1 && (
          <Section title={t("workshop.switchGuitar")}>
            <RowGroup>
              {guitars.map((option) => (
                <OptionRow
                  key={option.id}
                  title={option.name}
                  subtitle={formatSummary(option)}
                  isSelected={option.id === guitar.id}
                  onPress={() => closeAndRun(() => dispatch(setCurrentProfile(option.id)))}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </SheetBody>
    </Sheet>
  );
}
