import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/StackScreen";
import { TourTarget } from "@/components/tour";
import { Button } from "@/components/ui";
import { DeleteGuitarSheet } from "@/components/workshop/DeleteGuitarSheet";
import { NoGuitarState } from "@/components/workshop/NoGuitarState";
import { useAppSelector } from "@/hooks/useAppStore";
import { type Guitar, selectGuitars } from "@/store/profiles/selectors";

import { Collection } from "./Collection";

export function GuitarsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guitars = useAppSelector(selectGuitars);
  const [guitarToDelete, setGuitarToDelete] = useState<Guitar | null>(null);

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
    <>
      <StackScreen
        title={t("guitars.title")}
        tour={{ id: "Guitars", steps: t("guitars.tour", { returnObjects: true }) }}
        hasOwnScrollView={guitars.length > 0}
        footer={guitars.length > 0 && addButton}
      >
        {guitars.length === 0 ? (
          <NoGuitarState />
        ) : (
          <Collection guitars={guitars} onDelete={setGuitarToDelete} />
        )}
      </StackScreen>
      <DeleteGuitarSheet profile={guitarToDelete} onClose={() => setGuitarToDelete(null)} />
    </>
  );
}
