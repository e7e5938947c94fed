import { useNavigation } from "@react-navigation/native";
import GaugeIcon from "lucide-react-native/icons/gauge";
import PencilIcon from "lucide-react-native/icons/pencil";
import PlusIcon from "lucide-react-native/icons/plus";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { Button, IconButton, ListRow } from "@/components/ui";
import { DeleteGuitarSheet } from "@/components/workshop/DeleteGuitarSheet";
import { GuitarDrawing } from "@/components/workshop/GuitarDrawing";
import { NoGuitarState } from "@/components/workshop/NoGuitarState";
import { useGuitarSummary } from "@/components/workshop/useGuitarSummary";
import { useOpenTuner } from "@/components/workshop/useOpenTuner";
import { useAppSelector } from "@/hooks/useAppStore";
import { type Guitar, selectGuitars } from "@/store/profiles/selectors";

export function GuitarsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatSummary = useGuitarSummary();
  const openTuner = useOpenTuner();
  const guitars = useAppSelector(selectGuitars);
  const [guitarToDelete, setGuitarToDelete] = useState<Guitar | null>(null);

  function renderRow(guitar: Guitar): ReactElement {
    const params = { profileId: guitar.id };
    const openForm = (): void => navigation.navigate("GuitarForm", params);

    return (
      <ListRow
        key={guitar.id}
        title={guitar.name}
        subtitle={formatSummary(guitar)}
        leading={<GuitarDrawing guitar={guitar} width={52} isThumbnail />}
        trailing={
          <IconButton
            icon={GaugeIcon}
            accessibilityLabel={t("guitars.tuneNamed", { name: guitar.name })}
            onPress={() => openTuner(guitar)}
          />
        }
        actions={[
          { label: t("common.edit"), icon: PencilIcon, onPress: openForm },
          {
            label: t("restring.title"),
            icon: RefreshCwIcon,
            onPress: () => navigation.navigate("Restring", params),
          },
        ]}
        onPress={openForm}
        onDelete={() => setGuitarToDelete(guitar)}
      />
    );
  }

  const addButton = (
    <TourTarget name="add">
      <Button
        icon={PlusIcon}
        label={t("workshop.addGuitar")}
        onPress={() => navigation.navigate("GuitarForm")}
      />
    </TourTarget>
  );

  return (
    <StackScreen
      title={t("guitars.title")}
      tour={{ id: "Guitars", steps: t("guitars.tour", { returnObjects: true }) }}
      footer={guitars.length > 0 && addButton}
    >
      {guitars.length === 0 ? (
        <NoGuitarState />
      ) : (
        <TourTarget name="guitar">{renderRow(guitars[0])}</TourTarget>
      )}
      {guitars.slice(1).map(renderRow)}
      <DeleteGuitarSheet profile={guitarToDelete} onClose={() => setGuitarToDelete(null)} />
    </StackScreen>
  );
}
