import CircleQuestionMarkIcon from "lucide-react-native/icons/circle-question-mark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";

interface ReplayTourButtonProps {
  isDisabled?: boolean;
  onPress: () => void;
}

export function ReplayTourButton(props: ReplayTourButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <IconButton icon={CircleQuestionMarkIcon} accessibilityLabel={t("tour.replay")} {...props} />
  );
}
