import { useNavigation } from "@react-navigation/native";
import PlayIcon from "lucide-react-native/icons/play";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, ProgressBar, Sheet, SheetBody, Text, VStack } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { leaveStageMode } from "@/store/setlists/operations";
import type { Setlist } from "@/store/setlists/schema";
import {
  selectCurrentEntryIndex,
  selectEntries,
  selectInterruptedSetlist,
} from "@/store/setlists/selectors";

import { useSongFormat } from "./useSongFormat";

/** Opens at launch if the previous process ended in Stage Mode. */
export function ResumeSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [launchedAtMs] = useState(clock.getNowMs);
  const setlist = useAppSelector((state) => selectInterruptedSetlist(state, launchedAtMs));
  const [isAnswerPending, setIsAnswerPending] = useState(setlist !== undefined);

  function resumeSet(setlistId: string): void {
    setIsAnswerPending(false);
    navigation.navigate("StageMode", { setlistId });
  }

  function declineOffer(): void {
    setIsAnswerPending(false);
    if (setlist) dispatch(leaveStageMode(setlist.id));
  }

  return (
    <Sheet
      isOpen={isAnswerPending && setlist !== undefined}
      title={t("setlists.resume.title")}
      onClose={declineOffer}
    >
      {setlist && <ResumeOffer setlist={setlist} onResume={() => resumeSet(setlist.id)} />}
    </Sheet>
  );
}

interface ResumeOfferProps {
  setlist: Setlist;
  onResume: () => void;
}

function ResumeOffer({ setlist, onResume }: ResumeOfferProps): ReactElement {
  const { t } = useTranslation();
  const { formatSetup } = useSongFormat();
  const entries = useAppSelector((state) => selectEntries(state, setlist));
  const index = useAppSelector((state) => selectCurrentEntryIndex(state, setlist));
  const position = t("stage.position", { number: index + 1, total: entries.length });

  return (
    <SheetBody
      footer={<Button label={t("setlists.resume.action")} icon={PlayIcon} onPress={onResume} />}
    >
      <Card>
        <VStack gap="lg">
          <VStack accessible gap="xs">
            <Text variant="calloutStrong" color="inTune" numberOfLines={1}>
              {position} · {setlist.name}
            </Text>
            <Text variant="title">{entries[index].song.title}</Text>
            <Text color="secondaryLabel">{formatSetup(entries[index])}</Text>
          </VStack>
          <ProgressBar
            ratio={(index + 1) / entries.length}
            color="label"
            accessibilityLabel={position}
          />
        </VStack>
      </Card>
    </SheetBody>
  );
}
