import PencilIcon from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SetlistNameSheet } from "@/components/setlists/SetlistNameSheet";
import { IconButton } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import type { Setlist } from "@/store/setlists/schema";
import { saveSetlist } from "@/store/setlists/slice";

export function RenameButton({ setlist }: { setlist: Setlist }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={PencilIcon}
        accessibilityLabel={t("setlists.rename")}
        onPress={() => setIsOpen(true)}
      />
      <SetlistNameSheet
        isOpen={isOpen}
        title={t("setlists.rename")}
        initialName={setlist.name}
        onSubmit={(name) => dispatch(saveSetlist({ ...setlist, name }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
