import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import DownloadIcon from "lucide-react-native/icons/download";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import type { VoiceId } from "@/data/voices";

interface MissingSampleProps {
  voiceId: VoiceId;
  onRetry: () => void;
}

/** Every sample is bundled and the app uses no network, so the download is never available. */
export function MissingSample({ voiceId, onRetry }: MissingSampleProps): ReactElement {
  const { t } = useTranslation();
  const [isDownloadRequested, setIsDownloadRequested] = useState(false);

  return isDownloadRequested ? (
    <Notice
      icon={CloudOffIcon}
      title={t("tones.missingSample.unavailableTitle")}
      message={t("tones.missingSample.unavailableMessage")}
      trailing={
        <Button label={t("common.tryAgain")} variant="secondary" isCompact onPress={onRetry} />
      }
    />
  ) : (
    <Notice
      icon={DownloadIcon}
      title={t("tones.missingSample.title", { voice: t(`tones.voices.${voiceId}`) })}
      message={t("tones.missingSample.message")}
      trailing={
        <Button
          label={t("tones.missingSample.download")}
          isCompact
          onPress={() => setIsDownloadRequested(true)}
        />
      }
    />
  );
}
