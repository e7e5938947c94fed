import type { ReactElement, ReactNode } from "react";

import { StorageNotice } from "./StorageNotice";
import { LargeTitleHeader, Screen, type ScreenProps } from "./ui";

interface TabScreenProps extends Omit<ScreenProps, "header"> {
  title: string;
  headerActions?: ReactNode;
}

export function TabScreen({ title, headerActions, ...screenProps }: TabScreenProps): ReactElement {
  const header = (
    <>
      <LargeTitleHeader title={title} trailing={headerActions} />
      <StorageNotice />
    </>
  );

  return <Screen header={header} {...screenProps} />;
}
