import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, SheetBody, useDiscardGuard } from "@/components/ui";
import { GaugeField } from "@/components/workshop/GaugeField";
import type { GuitarString } from "@/lib/strings/gauge";
import { type GaugeSetContext, parseGaugeSet } from "@/lib/strings/gaugeSet";

interface GaugeFormProps {
  initialText: string;
  context: GaugeSetContext;
  onSubmit: (strings: GuitarString[]) => void;
}

export function GaugeForm({ initialText, context, onSubmit }: GaugeFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  useDiscardGuard(text !== initialText);

  function submitForm(): void {
    setIsSubmitted(true);
    const result = parseGaugeSet(text, context);
    if (result.status === "parsed") onSubmit(result.strings);
  }

  return (
    <SheetBody footer={<Button label={t("tension.compare")} onPress={submitForm} />}>
      <GaugeField text={text} onChangeText={setText} context={context} isSubmitted={isSubmitted} />
    </SheetBody>
  );
}
