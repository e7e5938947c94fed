import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Provider as StoreProvider } from "react-redux";

import { Button, Sheet, Text } from "@/components/ui";
import { useProGate } from "@/hooks/useProGate";
import { ServicesContext } from "@/hooks/useServices";
import { PaywallScreen } from "@/screens/Paywall";
import { createFakeServices } from "@dev/fakeServices";
import { launchStore } from "@test/launchStore";
import { openWorkshop } from "@test/openWorkshop";
import { createProServices } from "@test/proServices";
import { advanceTime, pressControl } from "@test/renderApp";
import { renderComponent } from "@test/renderComponent";

import { withProGate } from "../withProGate";

const TOOL_HEADLINE = "Find the frets that play out of tune, and why.";

const Stack = createNativeStackNavigator();
const enableOption = jest.fn();
const ToolScreen = () => <Text>Tool content</Text>;
const ProToolScreen = withProGate(ToolScreen, "intonationMap");
const ProStageScreen = withProGate(ToolScreen, "stageMode", { staysUnlockedWhileOpen: true });

function ProOption() {
  const { runWithPro } = useProGate();
  return <Button label="Option" onPress={() => runWithPro("precision", enableOption)} />;
}

function OptionsScreen() {
  return (
    <Sheet isOpen title="Options" onClose={() => {}}>
      <ProOption />
    </Sheet>
  );
}

async function openRoute(routeName, fakeServices = createFakeServices()) {
  const { store, services } = await launchStore(fakeServices);
  const navigation = createNavigationContainerRef();
  renderComponent(
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Options" component={OptionsScreen} />
            <Stack.Screen name="Tool" component={ProToolScreen} />
            <Stack.Screen name="Stage" component={ProStageScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </StoreProvider>
    </ServicesContext>,
  );
  await act(async () => navigation.navigate(routeName));
  await advanceTime(500);
  return services;
}

describe("withProGate", () => {
  it("shows the feature's paywall to a free player", async () => {
    await openRoute("Tool");

    expect(screen.getByText(TOOL_HEADLINE)).toBeOnTheScreen();
    expect(screen.queryByText("Tool content")).toBeNull();
  });

  it("shows the screen after a purchase", async () => {
    await openRoute("Tool");

    await pressControl(/^Continue/);

    expect(screen.getByText("Tool content")).toBeOnTheScreen();
  });

  it("locks an open screen when Pro lapses", async () => {
    const { billing } = await openRoute("Tool", createProServices());

    await act(async () => billing.setPlan(null));

    expect(screen.getByText(TOOL_HEADLINE)).toBeOnTheScreen();
  });

  it("keeps a screen with staysUnlockedWhileOpen when Pro lapses", async () => {
    const { billing } = await openRoute("Stage", createProServices());

    await act(async () => billing.setPlan(null));

    expect(screen.getByText("Tool content")).toBeOnTheScreen();
  });

  it("acceptance 11: opens a Pro tool offline with a cached entitlement", async () => {
    const { relaunchApp } = await openWorkshop();
    const { billing } = createFakeServices();
    billing.state.mode = "unreachable";
    await relaunchApp({ billing });

    await pressControl("Workshop", "tab");
    await pressControl(/^String tension/);

    expect(screen.getByText("47.0 kg")).toBeOnTheScreen();
  });
});

describe("useProGate in a sheet", () => {
  it("runs the action at once for a Pro player", async () => {
    await openRoute("Options", createProServices());

    await pressControl("Option");

    expect(enableOption).toHaveBeenCalledTimes(1);
  });

  it("runs the action once after a double tap and a purchase", async () => {
    await openRoute("Options");
    const option = screen.getByRole("button", { name: "Option" });
    await act(async () => {
      fireEvent.press(option);
      fireEvent.press(option);
    });
    await advanceTime(500);

    await pressControl(/^Continue/);

    expect(enableOption).toHaveBeenCalledTimes(1);
  });

  it("hides the sheet only while the paywall is open", async () => {
    await openRoute("Options");

    await pressControl("Option");
    expect(screen.queryByText("Option", { includeHiddenElements: true })).toBeNull();

    await pressControl("Close");
    expect(screen.getByText("Option")).toBeOnTheScreen();
  });

  it("drops the action when the paywall closes without a purchase", async () => {
    const { billing } = await openRoute("Options");
    await pressControl("Option");

    await pressControl("Close");
    await act(async () => billing.setPlan("yearly"));

    expect(enableOption).not.toHaveBeenCalled();
  });
});
