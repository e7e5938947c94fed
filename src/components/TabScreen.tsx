import type { ReactElement, ReactNode } from "react";

import { LargeTitleHeader, Screen, type ScreenProps } from "./ui";

interface TabScreenProps extends Omit<ScreenProps, "header"> {
  title: string;
  headerActions?: ReactNode;
}

export function TabScreen({ title, headerActions, ...screenProps }: TabScreenProps): ReactElement {
  return (
    <Screen header={<LargeTitleHeader title={title} trailing={headerActions} />} {...screenProps} />
  );
}
