import {
  type ReactElement,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from "react-native";
import useLatestCallback from "use-latest-callback";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import {
  CORNERS,
  createStylesHook,
  DURATION_MS,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
  TYPOGRAPHY,
  usePalette,
} from "@/themes";

import { ScrollIntoViewContext } from "./ScreenScrollView";
import { Text } from "./Text";

interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The bare themed input inside `TextField` and `SearchField`. */
export function TextInput({ autoFocus, ref, style, ...inputProps }: TextInputProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle<NativeTextInput | null, NativeTextInput | null>(ref, () => inputRef.current);

  // In a sheet on Android, the native `autoFocus` precedes the window's focus and opens no keyboard.
  useEffect(() => {
    if (!autoFocus) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), DURATION_MS.long);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <NativeTextInput
      ref={inputRef}
      // On iOS, a multiline field that scrolls by itself is not scrolled above the keyboard.
      scrollEnabled={!inputProps.multiline}
      keyboardAppearance={palette.colorScheme}
      placeholderTextColor={palette.secondaryLabel}
      // An iOS number pad has no return key, and gets a Done button only with `returnKeyType`.
      returnKeyType={inputProps.multiline ? undefined : "done"}
      cursorColor={palette.inTune}
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
      {...inputProps}
    />
  );
}

export interface TextFieldHandle {
  /** Scrolls back to a field that has the focus already. */
  focus: () => void;
}

interface TextFieldProps extends NativeTextInputProps {
  ref?: Ref<TextFieldHandle>;
  label: string;
  unit?: string;
  hint?: string;
  /** Replaces `hint` and marks the field. */
  error?: string;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const message = error ?? hint;
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<NativeTextInput>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  const isKeyboardVisible = useIsKeyboardVisible();
  useAnnouncement(error);

  const scrollToField = useLatestCallback(() => {
    if (fieldRef.current) void scrollIntoView?.(fieldRef.current);
  });

  // The system scrolls to the bare input, without its label and error. The keyboard shrinks the viewport.
  useEffect(() => {
    if (isFocused && hasError) scrollToField();
  }, [isFocused, hasError, isKeyboardVisible, scrollToField]);

  useImperativeHandle(ref, () => ({
    focus() {
      if (isFocused) scrollToField();
      else inputRef.current?.focus();
    },
  }));

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <Text variant="calloutStrong" style={styles.caption}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
        <TextInput
          ref={inputRef}
          accessibilityLabel={label}
          accessibilityHint={message}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text
            color="secondaryLabel"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            style={styles.unit}
          >
            {unit}
          </Text>
        )}
      </View>
      {message !== undefined && (
        <Text
          variant="caption"
          color={hasError ? "danger" : "secondaryLabel"}
          style={styles.caption}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    color: palette.label,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: "top" },
  field: { gap: SPACING.xs },
  box: {
    ...CORNERS.md,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.card,
  },
  focusedBox: { borderColor: palette.label },
  invalidBox: { borderColor: palette.danger },
  unit: { flexShrink: 0 },
  caption: { paddingHorizontal: SPACING.xs },
}));
