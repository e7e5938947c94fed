import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, HStack, RowGroup, SheetBody, Text, ValueRow, VStack } from "@/components/ui";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import {
  clearLearnedKeys,
  learnKey,
  PEDAL_ACTIONS,
  type PedalAction,
  selectHasLearnedKeys,
  selectKeyActions,
} from "@/store/pedal/slice";

import { PedalDrawing } from "./PedalDrawing";

const ACTION_ICONS = { previous: ChevronLeftIcon, next: ChevronRightIcon };

export function KeySettings({ lastKey }: { lastKey: string | null }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const keyActions = useAppSelector(selectKeyActions);
  const hasLearnedKeys = useAppSelector(selectHasLearnedKeys);
  const keyNames: Partial<Record<string, string>> = t("stage.pedal.keys", { returnObjects: true });
  const lastAction = lastKey === null ? undefined : keyActions[lastKey];
  const keyMessage = t(lastAction ? "stage.pedal.assigned" : "stage.pedal.unassigned");

  function formatKey(key: string): string {
    return keyNames[key] ?? key.replace(/^(Key|Digit)/, "");
  }

  function formatKeys(action: PedalAction): string {
    const keys = Object.keys(keyActions).filter((key) => keyActions[key] === action);
    return keys.length > 0 ? keys.map(formatKey).join(", ") : t("stage.pedal.noKeys");
  }

  const title =
    lastKey === null
      ? t("stage.pedal.waiting")
      : t("stage.pedal.lastKey", { name: formatKey(lastKey) });
  useChangeAnnouncement(title);

  return (
    <SheetBody>
      <PedalDrawing activeAction={lastAction} />
      <VStack accessible gap="xs">
        <Text variant="title" isCentered>
          {title}
        </Text>
        <Text variant="callout" color="secondaryLabel" isCentered>
          {lastKey === null ? t("stage.pedal.prompt") : keyMessage}
        </Text>
      </VStack>
      {lastKey !== null && (
        <HStack justify="center" isWrapping>
          {PEDAL_ACTIONS.map((action) => (
            <Chip
              key={action}
              label={t(`stage.${action}`)}
              icon={ACTION_ICONS[action]}
              isSelected={action === lastAction}
              onPress={() => dispatch(learnKey({ key: lastKey, action }))}
            />
          ))}
        </HStack>
      )}
      <RowGroup>
        {PEDAL_ACTIONS.map((action) => (
          <ValueRow key={action} title={t(`stage.${action}`)} value={formatKeys(action)} />
        ))}
      </RowGroup>
      {hasLearnedKeys && (
        <Button
          variant="plain"
          isCompact
          label={t("stage.pedal.reset")}
          onPress={() => dispatch(clearLearnedKeys())}
        />
      )}
    </SheetBody>
  );
}
