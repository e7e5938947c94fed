import { type ReactElement, useEffect } from "react";

import { KeepAwake } from "@/components/KeepAwake";
import { useToastSuppression } from "@/components/ui";
import { useServices } from "@/hooks/useServices";

/** While it is mounted, the screen stays on and no toast or reminder shows. */
export function InterruptionGuard(): ReactElement {
  const { notifications } = useServices();
  useToastSuppression();

  useEffect(() => {
    notifications.setIsMuted(true);
    return () => notifications.setIsMuted(false);
  }, [notifications]);

  return <KeepAwake />;
}
