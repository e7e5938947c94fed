import { Fragment, type ReactElement } from "react";

import { useCurrentGuitar } from "@/hooks/useCurrentGuitar";
import type { Guitar } from "@/store/profiles/selectors";

import { StackScreen } from "../StackScreen";
import { NoGuitarState } from "./NoGuitarState";

interface GuitarGateProps {
  /** The screen's title while there is no guitar. */
  title: string;
  /** Renders the whole screen. It remounts when another guitar is selected. */
  children: (guitar: Guitar) => ReactElement;
}

export function GuitarGate({ title, children }: GuitarGateProps): ReactElement {
  const guitar = useCurrentGuitar();
  if (guitar) return <Fragment key={guitar.id}>{children(guitar)}</Fragment>;

  return (
    <StackScreen title={title}>
      <NoGuitarState />
    </StackScreen>
  );
}
