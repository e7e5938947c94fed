import { useEffect, useState } from "react";

import { useObservable } from "@/hooks/useObservable";
import { useServices } from "@/hooks/useServices";
import type { PermissionStatus } from "@/services/permission";

interface CameraPermission {
  isDenied: boolean;
  /** Resolves to whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
}

export function useCameraPermission(): CameraPermission {
  const { camera, system } = useServices();
  const isInForeground = useObservable(system.isInForeground);
  const [status, setStatus] = useState<PermissionStatus>("undetermined");

  // The player may return from the system's settings with a new answer.
  useEffect(() => {
    if (isInForeground)
      void camera.getPermission().then(setStatus, () => setStatus("undetermined"));
  }, [camera, isInForeground]);

  return {
    isDenied: status === "denied",
    async requestPermission() {
      // When the system cannot show its prompt, its settings can still grant the permission.
      const answer = await camera.requestPermission().catch(() => "denied" as const);
      setStatus(answer);
      return answer === "granted";
    },
  };
}
