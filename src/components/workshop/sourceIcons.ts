import type { LucideIcon } from "lucide-react-native";
import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import Grid3x3Icon from "lucide-react-native/icons/grid-3x3";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import MoveHorizontalIcon from "lucide-react-native/icons/move-horizontal";
import NotebookTextIcon from "lucide-react-native/icons/notebook-text";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import WeightIcon from "lucide-react-native/icons/weight";

import type { LogSource } from "@/store/setupLog/schema";

export const SOURCE_ICONS: Record<LogSource, LucideIcon> = {
  manual: NotebookTextIcon,
  neckRelief: ScanLineIcon,
  saddles: MoveHorizontalIcon,
  intonationMap: Grid3x3Icon,
  pickupBalance: ChartColumnIcon,
  stringTension: WeightIcon,
  fullSetup: ListChecksIcon,
  restring: RefreshCwIcon,
};
