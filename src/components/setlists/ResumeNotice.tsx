import { useNavigation } from "@react-navigation/native";
import CirclePauseIcon from "lucide-react-native/icons/circle-pause";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import type { Setlist } from "@/store/setlists/schema";
import { selectCurrentEntryIndex, selectEntries } from "@/store/setlists/selectors";

/** Offers to continue a set that stopped after its first song. */
export function ResumeNotice({ setlist }: { setlist: Setlist }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useAppSelector((state) => selectEntries(state, setlist));
  const index = useAppSelector((state) => selectCurrentEntryIndex(state, setlist));
  if (index === 0) return null;

  const position = t("stage.position", { number: index + 1, total: entries.length });
  return (
    <Notice
      icon={CirclePauseIcon}
      iconColor="inTune"
      title={entries[index].song.title}
      message={`${setlist.name} · ${position}`}
      trailing={
        <Button
          label={t("setlists.resume.action")}
          isCompact
          onPress={() => navigation.navigate("StageMode", { setlistId: setlist.id })}
        />
      }
    />
  );
}
