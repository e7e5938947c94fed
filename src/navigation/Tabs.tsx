import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import GaugeIcon from "lucide-react-native/icons/gauge";
import ListMusicIcon from "lucide-react-native/icons/list-music";
import MetronomeIcon from "lucide-react-native/icons/metronome";
import WrenchIcon from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LockedSetlistsTab } from "@/components/pro/LockedSetlistsTab";
import { ResumeSheet } from "@/components/setlists/ResumeSheet";
import { MetronomeScreen } from "@/screens/Metronome";
import { PracticeScreen } from "@/screens/Practice";
import { SetlistsScreen } from "@/screens/Setlists";
import { TunerScreen } from "@/screens/Tuner";
import { WorkshopScreen } from "@/screens/Workshop";
import type { TabParamList } from "@/types/routes";

import { TabBar } from "./TabBar";
import { withProGate } from "./withProGate";

const Tab = createBottomTabNavigator<TabParamList>();

const ProSetlistsScreen = withProGate(SetlistsScreen, "setlists", {
  LockedScreen: LockedSetlistsTab,
});

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Tuner: GaugeIcon,
  Metronome: MetronomeIcon,
  Workshop: WrenchIcon,
  Practice: BookOpenIcon,
  Setlists: ListMusicIcon,
};

export function Tabs(): ReactElement {
  const { t } = useTranslation();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const Icon = TAB_ICONS[name];
    return {
      headerShown: false,
      title: t(`tabs.${name}`),
      tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
    };
  }

  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={({ route }) => getTabOptions(route.name)}
      >
        <Tab.Screen name="Tuner" component={TunerScreen} />
        <Tab.Screen name="Metronome" component={MetronomeScreen} />
        <Tab.Screen name="Workshop" component={WorkshopScreen} />
        <Tab.Screen name="Practice" component={PracticeScreen} />
        <Tab.Screen name="Setlists" component={ProSetlistsScreen} />
      </Tab.Navigator>
      <ResumeSheet />
    </>
  );
}
