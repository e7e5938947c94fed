import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@/themes";

import { StackScreen } from "./StackScreen";
import { TourTarget } from "./tour";
import { Card, IconWell, Text, VStack } from "./ui";

interface DocumentScreenProps {
  tourId: string;
  icon: LucideIcon;
  document: {
    title: string;
    headline: string;
    summary: string;
    sections: { heading: string; body: string }[];
  };
}

/** A legal text: its summary on a card, then its sections. */
export function DocumentScreen({ tourId, icon, document }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const [firstSection, ...otherSections] = document.sections.map(({ heading, body }) => (
    <VStack key={heading} gap="xs" style={styles.section}>
      <Text role="heading" variant="headline">
        {heading}
      </Text>
      <Text color="secondaryLabel" style={styles.paragraph}>
        {body}
      </Text>
    </VStack>
  ));

  return (
    <StackScreen
      title={document.title}
      tour={{ id: tourId, steps: t("legal.tour", { returnObjects: true }) }}
    >
      <TourTarget name="summary">
        <Card>
          <IconWell icon={icon} />
          <Text role="heading" variant="title">
            {document.headline}
          </Text>
          <Text color="secondaryLabel" style={styles.paragraph}>
            {document.summary}
          </Text>
        </Card>
      </TourTarget>
      <TourTarget name="details">{firstSection}</TourTarget>
      {otherSections}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  paragraph: { lineHeight: 23 },
  section: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.sm },
});
