import { useLinkTo } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/hooks/useServices";

/** Opens the screen of each tapped notification. Render it after the navigator, which mounts first. */
export function NotificationLinks(): null {
  const { notifications } = useServices();
  const linkTo = useLinkTo();

  useEffect(() => notifications.subscribeToTaps(linkTo), [notifications, linkTo]);
  return null;
}
