import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, HStack, Text, VStack } from "@/components/ui";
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

  return (
    <Card>
      <HStack gap="md">
        <VStack accessible gap="xxs" isFlexible>
          <Text variant="captionStrong" color="inTune" numberOfLines={1}>
            {t("stage.position", { number: index + 1, total: entries.length })} · {setlist.name}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {entries[index].song.title}
          </Text>
        </VStack>
        <Button
          label={t("setlists.resume.action")}
          isCompact
          onPress={() => navigation.navigate("StageMode", { setlistId: setlist.id })}
        />
      </HStack>
    </Card>
  );
}
