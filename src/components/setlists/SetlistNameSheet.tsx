import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet, SheetBody, TextField, useDiscardGuard } from "@/components/ui";

import { useTitleField } from "./useTitleField";

interface NameFormProps {
  initialName: string;
  /** Receives a valid name, after `onClose`. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

interface SetlistNameSheetProps extends NameFormProps {
  isOpen: boolean;
  title: string;
}

export function SetlistNameSheet({
  isOpen,
  title,
  ...formProps
}: SetlistNameSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

function NameForm({ initialName, onSubmit, onClose }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const nameField = useTitleField(initialName, t("setlists.errors.emptyName"));
  useDiscardGuard(nameField.isChanged);

  function submitForm(): void {
    const name = nameField.submitTitle();
    if (name === undefined) return;
    onClose();
    onSubmit(name);
  }

  return (
    <SheetBody footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <TextField
        {...nameField.fieldProps}
        label={t("setlists.name")}
        placeholder={t("setlists.namePlaceholder")}
        onSubmitEditing={submitForm}
        autoFocus
      />
    </SheetBody>
  );
}
