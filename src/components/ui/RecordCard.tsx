import { impactAsync } from "expo-haptics";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, type StyleProp, View, type ViewStyle } from "react-native";
import { Swipeable } from "react-native-gesture-handler";

import { CORNERS, createStylesHook, SPACING, usePalette } from "@/themes";

import { ActionSheet, type SheetAction } from "./ActionSheet";
import { createCardSurface } from "./Card";
import { Touchable } from "./Touchable";

export interface RecordProps {
  title: string;
  onPress: () => void;
  onDelete: () => void;
  /** Offered with Delete on a long press, and as accessibility actions. */
  actions?: SheetAction[];
}

interface RecordCardProps extends RecordProps {
  accessibilityLabel: string;
  contentStyle: StyleProp<ViewStyle>;
  /** Follows the pressable area in a row, so that a screen reader can focus it. */
  control?: ReactNode;
  children: ReactNode;
}

/** One of the player's records: tap to open, swipe left to delete, long press for more. */
export function RecordCard({
  title,
  accessibilityLabel,
  onPress,
  onDelete,
  actions = [],
  contentStyle,
  control,
  children,
}: RecordCardProps): ReactElement {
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
            accessibilityLabel={accessibilityLabel}
            accessibilityActions={menuActions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={runAccessibilityAction}
            onPress={handlePress}
            onLongPress={openMenu}
            style={[styles.content, contentStyle]}
          >
            {children}
          </Touchable>
          {control}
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
  content: { flex: 1 },
  deleteButton: {
    ...CORNERS.lg,
    width: 72,
    marginLeft: SPACING.sm,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.danger,
  },
}));
