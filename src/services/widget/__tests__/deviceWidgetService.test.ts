import { runInNewContext } from "node:vm";

import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { createWidget } from "expo-widgets";

import { DARK_PALETTE, LIGHT_PALETTE } from "@/themes";

import { requireWidgetModule } from "../../../../modules/truepeg-widget";
import { createDeviceWidgetService as createIosService } from "../deviceWidgetService.ios";
import { createDeviceWidgetService as createAndroidService } from "../deviceWidgetService.ts";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));
jest.mock("../../../../modules/truepeg-widget");

const ENTRY = {
  date: "2027-01-08",
  content: {
    instrumentLabel: "Guitar",
    tuningLabel: "Drop D",
    notesLabel: "D A D G B E",
    actionLabel: "Tune",
    hasStreak: true,
    streakLabel: "4-day streak",
    todayLabel: "12 min today",
    week: [{ label: "M", isGoalMet: true }],
  },
};

describe("on iOS", () => {
  async function writeEntry() {
    const updateTimeline = jest.fn();
    createWidget.mockReturnValue({ updateTimeline });
    await createIosService().setTimeline([ENTRY]);
    return updateTimeline.mock.calls[0][0][0];
  }

  /** Evaluates the layout as the extension does: with the globals of `@expo/ui`, and no module. */
  async function renderLayout(widgetFamily, colorScheme = "light") {
    const { props } = await writeEntry();
    const createNode = (type, nodeProps) => ({ type, ...nodeProps });
    const views = ["HStack", "Image", "Spacer", "Text", "VStack"].map((name) => [name, name]);
    const runtime = { _jsx: createNode, _jsxs: createNode, _jsxDEV: createNode, _jsxFileName: "" };
    const globals = { ...modifiers, ...Object.fromEntries(views), ...runtime };
    return runInNewContext(`(${createWidget.mock.calls[0][1]})`, globals)(props, {
      widgetFamily,
      colorScheme,
    });
  }

  function listTexts(node) {
    if (node.type === "Text") return [node.children];
    return [node.children].flat().filter(Boolean).flatMap(listTexts);
  }

  it("starts an entry at local midnight", async () => {
    expect((await writeEntry()).date).toEqual(new Date(2027, 0, 8));
  });

  it.each([
    ["systemSmall", "Guitar, Drop D, D A D G B E, 4-day streak"],
    ["systemMedium", "Guitar, Drop D, D A D G B E, Tune, 4-day streak, 12 min today, M"],
  ])("renders %s", async (widgetFamily, expected) => {
    expect(listTexts(await renderLayout(widgetFamily)).join(", ")).toBe(expected);
  });

  it.each([LIGHT_PALETTE, DARK_PALETTE])("has a $colorScheme background", async (palette) => {
    const root = await renderLayout("systemSmall", palette.colorScheme);
    expect(root.modifiers).toContainEqual(modifiers.containerBackground(palette.card, "widget"));
  });

  it("links to the tuner", async () => {
    const root = await renderLayout("systemSmall");
    expect(root.modifiers).toContainEqual(modifiers.widgetURL("truepeg://tuner"));
  });
});

it("passes the timeline to the Android module as JSON", async () => {
  const setTimeline = jest.fn();
  requireWidgetModule.mockReturnValue({ setTimeline });
  await createAndroidService().setTimeline([ENTRY]);
  expect(JSON.parse(setTimeline.mock.calls[0][0])).toEqual([ENTRY]);
});
