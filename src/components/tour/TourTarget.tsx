import { NavigationRouteContext } from "@react-navigation/native";
import { type ReactElement, use, useEffect, useRef, useState } from "react";
import { View, type ViewProps } from "react-native";

import { ScrollIntoViewContext } from "../ui";
import { TourHostContext } from "./context";

interface TourTargetProps extends Pick<ViewProps, "children" | "style"> {
  /** The key of the step that points at `children`. */
  name: string;
}

export function TourTarget({ name, ...viewProps }: TourTargetProps): ReactElement {
  const { targets } = use(TourHostContext);
  const routeKey = use(NavigationRouteContext)?.key;
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  const [isEmpty, setIsEmpty] = useState(false);

  useEffect(() => {
    const view = viewRef.current;
    if (view === null || isEmpty) return undefined;

    const target = { routeKey, name, view, scrollIntoView: () => void scrollIntoView?.(view) };
    targets.setValue([...targets.getValue(), target]);
    return () => targets.setValue(targets.getValue().filter((other) => other !== target));
  }, [targets, routeKey, name, scrollIntoView, isEmpty]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={(event) => setIsEmpty(event.nativeEvent.layout.height === 0)}
      {...viewProps}
    />
  );
}
