import SearchXIcon from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GroupedList, type ListGroup } from "@/components/GroupedList";
import {
  CHROMATIC,
  findInstrument,
  type Instrument,
  INSTRUMENT_FAMILIES,
  INSTRUMENTS,
} from "@/data/instruments";
import { createInstrumentSearch } from "@/data/instruments/search";
import { useAppSelector } from "@/hooks/useAppStore";
import { useInstrumentNames } from "@/hooks/useInstrumentNames";
import { useProGate } from "@/hooks/useProGate";
import { useTuningSummary } from "@/hooks/useTuningSummary";
import { selectIsPro } from "@/store/entitlement/selectors";
import { SPACING } from "@/themes";

import { Button, OptionRow, SearchField, Sheet, StateIcon, StateView } from "../ui";
import { FamilyIcon } from "./FamilyIcon";

interface InstrumentPickerSheetProps {
  isOpen: boolean;
  selectedId: string;
  /** A Pro instrument is reported only once the player has Pro. `onClose` follows. */
  onSelect: (instrument: Instrument) => void;
  onClose: () => void;
}

export function InstrumentPickerSheet({
  selectedId,
  onSelect,
  ...sheetProps
}: InstrumentPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { runWithPro } = useProGate();

  function selectInstrument(instrument: Instrument): void {
    onSelect(instrument);
    sheetProps.onClose();
  }

  function handlePress(instrument: Instrument): void {
    if (instrument.pro) runWithPro("instruments", () => selectInstrument(instrument));
    else selectInstrument(instrument);
  }

  return (
    <Sheet {...sheetProps} title={t("instruments.instrument")} isFullHeight>
      <InstrumentList selectedId={selectedId} onSelect={handlePress} />
    </Sheet>
  );
}

function InstrumentList({
  selectedId,
  onSelect,
}: Pick<InstrumentPickerSheetProps, "selectedId" | "onSelect">): ReactElement {
  const { t } = useTranslation();
  const { getInstrumentName } = useInstrumentNames();
  const summarizeTuning = useTuningSummary();
  const isPro = useAppSelector(selectIsPro);
  const [query, setQuery] = useState("");
  const groups = useInstrumentGroups(query.trim());

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t("instruments.search.placeholder")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <GroupedList
        // Search results start at the top, wherever the catalog was scrolled to.
        key={query === "" ? "catalog" : "results"}
        groups={groups}
        renderRow={(instrument) => (
          <OptionRow
            picture={<FamilyIcon instrument={instrument} />}
            title={getInstrumentName(instrument)}
            subtitle={summarizeTuning(instrument.tunings[0])}
            hasProBadge={instrument.pro && !isPro}
            isSelected={instrument.id === selectedId}
            onPress={() => onSelect(instrument)}
          />
        )}
        emptyState={
          <View style={styles.emptyState}>
            <StateView
              picture={<StateIcon icon={SearchXIcon} />}
              title={t("instruments.search.emptyTitle")}
              message={t("instruments.search.emptyMessage")}
            >
              <Button
                label={t("instruments.search.useChromatic")}
                onPress={() => onSelect(CHROMATIC)}
              />
            </StateView>
          </View>
        }
      />
    </>
  );
}

function useInstrumentGroups(query: string): ListGroup<Instrument>[] {
  const { t } = useTranslation();
  const recentIds = useAppSelector((state) => state.tuning.recentInstrumentIds);
  const [searchInstruments] = useState(createInstrumentSearch);

  if (query !== "")
    return [{ title: t("instruments.search.results"), items: searchInstruments(query) }];
  return [
    { title: t("instruments.recent"), items: recentIds.flatMap((id) => findInstrument(id) ?? []) },
    ...INSTRUMENT_FAMILIES.map((family) => ({
      title: t(`instruments.families.${family}`),
      items: INSTRUMENTS.filter((instrument) => instrument.family === family),
    })),
  ];
}

const styles = StyleSheet.create({
  search: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
  emptyState: { paddingTop: SPACING.xxl },
});
