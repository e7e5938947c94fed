import type { LucideIcon } from "lucide-react-native";
import CheckIcon from "lucide-react-native/icons/check";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Switch, View } from "react-native";

import { type ColorName, createStylesHook, SPACING, usePalette } from "@/themes";

import { createCardSurface } from "./Card";
import { HStack, VStack } from "./layout";
import { ProBadge, useProHint } from "./ProBadge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A card of rows. Each row draws its own top separator, and the card clips the first one. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <View style={styles.groupContent}>{children}</View>
    </View>
  );
}

interface RowLabelProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** A drawing in the place of `icon`. */
  picture?: ReactNode;
  color?: ColorName;
  hasProBadge?: boolean;
}

/** `children` is the row's value, which moves below the title when both do not fit on a line. */
function RowLabel({
  title,
  subtitle,
  icon: Icon,
  picture,
  color = "label",
  hasProBadge,
  children,
}: PropsWithChildren<RowLabelProps>): ReactElement {
  const palette = usePalette();
  const styles = useStyles();

  return (
    <>
      {picture}
      {Icon && <Icon size={20} color={palette[color]} />}
      <VStack gap="xxs" style={styles.label}>
        <HStack justify="space-between" isWrapping style={styles.titleLine}>
          <Text color={color}>{title}</Text>
          {children}
        </HStack>
        {subtitle !== undefined && (
          <Text variant="callout" color="secondaryLabel">
            {subtitle}
          </Text>
        )}
      </VStack>
      {hasProBadge && <ProBadge />}
    </>
  );
}

function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(", ");
}

interface ValueRowProps {
  title: string;
  value: string;
  valueColor?: ColorName;
}

export function ValueRow({ title, value, valueColor }: ValueRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <RowLabel title={title} color="secondaryLabel">
        <Text variant="bodyStrong" color={valueColor} isTabular>
          {value}
        </Text>
      </RowLabel>
    </View>
  );
}

interface ActionRowProps extends RowLabelProps {
  onPress: () => void;
  value?: string;
  /** Marks a row that opens a screen or a sheet. */
  hasChevron?: boolean;
}

export function ActionRow({
  onPress,
  value,
  hasChevron,
  ...labelProps
}: ActionRowProps): ReactElement {
  const proHint = useProHint(labelProps.hasProBadge);
  const palette = usePalette();
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={joinLabels(labelProps.title, labelProps.subtitle, value)}
      accessibilityHint={proHint}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowLabel {...labelProps}>
        {value !== undefined && <Text color="secondaryLabel">{value}</Text>}
      </RowLabel>
      {hasChevron && <ChevronRightIcon size={18} color={palette.secondaryLabel} />}
    </Touchable>
  );
}

interface OptionRowProps extends RowLabelProps {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, onPress, ...labelProps }: OptionRowProps): ReactElement {
  const proHint = useProHint(labelProps.hasProBadge);
  const palette = usePalette();
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      accessibilityLabel={joinLabels(labelProps.title, labelProps.subtitle)}
      accessibilityHint={proHint}
      aria-checked={isSelected}
      hasHaptic
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {isSelected && <CheckIcon size={20} strokeWidth={2.5} color={palette.inTune} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a system switch alone is under 44 points high. */
export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const proHint = useProHint(labelProps.hasProBadge);
  const palette = usePalette();
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      accessibilityLabel={labelProps.title}
      accessibilityHint={joinLabels(labelProps.subtitle, proHint)}
      aria-checked={isOn}
      hasHaptic
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          trackColor={{ false: palette.track, true: palette.inTune }}
          thumbColor={palette.thumb}
        />
      </View>
    </Touchable>
  );
}

interface ControlRowProps extends RowLabelProps {
  /** The label's share of the free width, against the control's `flexGrow`. */
  labelFlexGrow?: number;
  children: ReactNode;
}

/** A label and a control, which moves to its own line when both do not fit. */
export function ControlRow({
  children,
  labelFlexGrow = 1,
  ...labelProps
}: ControlRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <HStack gap="md" style={[styles.label, { flexGrow: labelFlexGrow }]}>
        <RowLabel {...labelProps} />
      </HStack>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { ...createCardSurface(palette), overflow: "hidden" },
  groupContent: { marginTop: -1, paddingHorizontal: SPACING.lg },
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    borderTopWidth: 1,
    borderTopColor: palette.separator,
  },
  wrappingRow: {
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-end",
    rowGap: SPACING.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  titleLine: { rowGap: SPACING.xxs },
  switch: { pointerEvents: "none" },
}));
