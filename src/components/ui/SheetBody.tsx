import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/themes";

import { ScreenScrollView } from "./ScreenScrollView";

interface SheetBodyProps {
  children: ReactNode;
  /** The main action, fixed below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The padded, scrolling content of a sheet. A sheet that holds a FlashList does without it. */
export function SheetBody({ children, footer }: SheetBodyProps): ReactElement {
  const bottomClearance = Math.max(useSafeAreaInsets().bottom, SPACING.lg);

  return (
    <>
      <ScreenScrollView
        bottomClearance={footer ? SPACING.md : bottomClearance}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScreenScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
