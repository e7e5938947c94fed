import { impactAsync } from "expo-haptics";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";
import { Swipeable } from "react-native-gesture-handler";

import { CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

import { ActionSheet, type SheetAction } from "./ActionSheet";
import { createCardSurface } from "./Card";
import { VStack } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle: string;
  onPress: () => void;
  onDelete: () => void;
  /** Offered with Delete on a long press, and as accessibility actions. */
  actions?: SheetAction[];
  leading?: ReactNode;
  /** Stands outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
}

/** One of the player's records: tap to open, swipe left to delete, long press for more. */
export function ListRow({
  title,
  subtitle,
  onPress,
  onDelete,
  actions = [],
  leading,
  trailing,
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const swipeableRef = useRef<Swipeable>(null);
  const isSwipedRef = useRef(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuActions = [
    ...actions,
    { label: t("common.delete"), icon: TrashIcon, isDestructive: true, onPress: onDelete },
  ];

  function handlePress(): void {
    if (!isSwipedRef.current) onPress();
  }

  function openMenu(): void {
    void impactAsync();
    setIsMenuOpen(true);
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    menuActions.find((action) => action.label === nativeEvent.actionName)?.onPress();
  }

  function handleSwipeDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderDeleteButton(): ReactElement {
    return (
      <Touchable
        aria-hidden
        accessibilityLabel={t("common.delete")}
        onPress={handleSwipeDelete}
        style={styles.deleteButton}
      >
        <TrashIcon size={20} color={palette.background} />
      </Touchable>
    );
  }

  return (
    <View>
      <Swipeable
        ref={swipeableRef}
        renderRightActions={renderDeleteButton}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => {
          isSwipedRef.current = true;
        }}
        onSwipeableClose={() => {
          isSwipedRef.current = false;
        }}
        containerStyle={CORNERS.lg}
      >
        <View style={styles.row}>
          <Touchable
            accessibilityLabel={`${title}, ${subtitle}`}
            accessibilityActions={menuActions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={runAccessibilityAction}
            onPress={handlePress}
            onLongPress={openMenu}
            style={styles.content}
          >
            {leading}
            <VStack gap="xxs" isFlexible>
              <Text variant="bodyStrong" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="callout" color="secondaryLabel" numberOfLines={2}>
                {subtitle}
              </Text>
            </VStack>
          </Touchable>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
      </Swipeable>
      <ActionSheet
        isOpen={isMenuOpen}
        title={title}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { ...createCardSurface(palette), flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.md },
  deleteButton: {
    ...CORNERS.lg,
    width: 72,
    marginLeft: SPACING.sm,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.danger,
  },
}));
