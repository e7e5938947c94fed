import { useNavigation } from "@react-navigation/native";
import CopyIcon from "lucide-react-native/icons/copy";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SetlistNameSheet } from "@/components/setlists/SetlistNameSheet";
import { RecordCard, Text, useShowUndoToast, VStack } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { createSetlist, deleteSetlist } from "@/store/setlists/operations";
import type { Setlist } from "@/store/setlists/schema";
import { saveSetlist } from "@/store/setlists/slice";
import { MAX_FONT_SCALE, SPACING } from "@/themes";

import { CompactOverview } from "./CompactOverview";
import { ExpandedOverview } from "./ExpandedOverview";
import { PLAY_BUTTON_SIZE, PlayButton } from "./PlayButton";
import { useSetOverview } from "./useSetOverview";

interface SetlistCardProps {
  setlist: Setlist;
  isExpanded: boolean;
  /** How many songs an expanded card lists. */
  maxSongCount: number;
}

export function SetlistCard({ setlist, isExpanded, maxSongCount }: SetlistCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showUndoToast = useShowUndoToast();
  const overview = useSetOverview(setlist);
  const [openSheet, setOpenSheet] = useState<"rename" | "duplicate" | null>(null);
  const { id: setlistId, name } = setlist;
  const hasSongs = overview.entries.length > 0;
  const canResume = overview.currentIndex > 0;
  const spokenDetails = hasSongs
    ? [...overview.tunings.map((tuning) => tuning.name), overview.retuneSummary]
    : [];

  function handleDelete(): void {
    const undoDeletion = dispatch(deleteSetlist(setlistId));
    showUndoToast({
      icon: TrashIcon,
      message: t("setlists.deleted", { name }),
      onUndo: undoDeletion,
    });
  }

  return (
    <View style={styles.cell}>
      <RecordCard
        title={name}
        accessibilityLabel={[name, overview.summary, ...spokenDetails].join(", ")}
        contentStyle={styles.content}
        control={
          hasSongs && <PlayButton setlist={setlist} canResume={canResume} isPrimary={isExpanded} />
        }
        onPress={() => navigation.navigate("Setlist", { setlistId })}
        onDelete={handleDelete}
        actions={[
          { label: t("setlists.rename"), icon: PencilIcon, onPress: () => setOpenSheet("rename") },
          {
            label: t("common.duplicate"),
            icon: CopyIcon,
            onPress: () => setOpenSheet("duplicate"),
          },
        ]}
      >
        <VStack gap="xxs" style={hasSongs && styles.besidePlayButton}>
          <Text
            variant={isExpanded ? "title" : "headline"}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {name}
          </Text>
          <Text
            variant="callout"
            color={canResume ? "inTune" : "secondaryLabel"}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {overview.summary}
          </Text>
        </VStack>
        {hasSongs && isExpanded && (
          <ExpandedOverview overview={overview} maxSongCount={maxSongCount} />
        )}
        {hasSongs && !isExpanded && <CompactOverview overview={overview} />}
      </RecordCard>
      <SetlistNameSheet
        isOpen={openSheet === "rename"}
        title={t("setlists.rename")}
        initialName={name}
        onSubmit={(newName) => dispatch(saveSetlist({ ...setlist, name: newName }))}
        onClose={() => setOpenSheet(null)}
      />
      <SetlistNameSheet
        isOpen={openSheet === "duplicate"}
        title={t("common.duplicate")}
        initialName={t("setlists.copyName", { name })}
        onSubmit={(newName) => dispatch(createSetlist(newName, setlist.songIds))}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACING.md },
  content: { gap: SPACING.md, padding: SPACING.lg },
  besidePlayButton: { paddingRight: PLAY_BUTTON_SIZE + SPACING.xs },
});
