import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, type RefObject, use } from "react";
import { KeyboardAvoidingView, type ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN, createStylesHook, SPACING } from "@/themes";

import { ScreenScrollView } from "./ScreenScrollView";
import { ScreenToastOutlet } from "./Toast";

export interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** The main action, fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set when the content is a list. The list pads its own end with `useBottomClearance`. */
  hasOwnScrollView?: boolean;
  scrollViewRef?: RefObject<ScrollView | null>;
}

/** Returns the space that the end of the content needs to clear the tab bar or the home bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return tabBarHeight === undefined
    ? Math.max(insets.bottom, SPACING.lg)
    : tabBarHeight + SPACING.md;
}

export function Screen({
  header,
  children,
  footer,
  hasOwnScrollView,
  scrollViewRef,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const bodyClearance = footer ? SPACING.sm : bottomClearance;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, safeArea]}>
      <View style={styles.column}>{header}</View>
      <View style={styles.body}>
        {hasOwnScrollView ? (
          <View style={[styles.column, styles.fixedContent]}>{children}</View>
        ) : (
          <ScreenScrollView
            ref={scrollViewRef}
            bottomClearance={bodyClearance}
            contentContainerStyle={[styles.column, styles.scrollContent]}
          >
            {children}
          </ScreenScrollView>
        )}
        <ScreenToastOutlet bottomOffset={bodyClearance} />
      </View>
      {footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: bottomClearance }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  body: { flex: 1 },
  fixedContent: { flex: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
