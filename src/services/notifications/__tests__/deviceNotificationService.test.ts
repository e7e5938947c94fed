import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createDeviceNotificationService } from "../deviceNotificationService";
import { getFingerprint } from "../NotificationService";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(() => null),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: "streak",
  title: "Title",
  body: "Body",
  path: "/practice",
  trigger: { type: "date", timeMs: 1000 },
};
const RESPONSE = { notification: { request: { content: { data: { path: "/practice" } } } } };

it.each([
  [
    { type: "date", timeMs: 1000 },
    { type: "date", date: 1000 },
  ],
  [
    { type: "weekly", weekday: 0, hour: 9, minute: 5 },
    { type: "weekly", weekday: 1, hour: 9, minute: 5 },
  ],
  [
    { type: "yearly", monthIndex: 2, day: 1, hour: 10, minute: 0 },
    { type: "yearly", month: 2, day: 1, hour: 10, minute: 0 },
  ],
])("converts the trigger %j", async (trigger, expected) => {
  await createDeviceNotificationService().scheduleNotification({ ...NOTIFICATION, trigger });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({ ...expected, channelId: "reminders" });
});

it("reads back the fingerprint of what it scheduled", async () => {
  const service = createDeviceNotificationService();
  await service.scheduleNotification(NOTIFICATION);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await service.getPendingFingerprints()).toEqual(
    new Map([["streak", getFingerprint(NOTIFICATION)]]),
  );
});

it("reports no fingerprint for a request of an earlier launch", async () => {
  await createDeviceNotificationService().scheduleNotification(NOTIFICATION);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await createDeviceNotificationService().getPendingFingerprints()).toEqual(
    new Map([["streak", undefined]]),
  );
});

describe("at a launch 10 minutes after a repeating request was due", () => {
  const notification = {
    ...NOTIFICATION,
    trigger: { type: "weekly", weekday: 5, hour: 18, minute: 0 },
  };

  beforeEach(async () => {
    jest.setSystemTime(new Date("2027-01-08T12:00"));
    await createDeviceNotificationService().scheduleNotification(notification);
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
    Notifications.scheduleNotificationAsync.mockClear();
    jest.setSystemTime(new Date("2027-01-08T18:10"));
  });

  it("keeps the pending alarm", async () => {
    await createDeviceNotificationService().scheduleNotification(notification);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it("replaces a request that has changed", async () => {
    await createDeviceNotificationService().scheduleNotification({ ...notification, body: "New" });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});

it("reports the tap that launched the app", () => {
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  createDeviceNotificationService().subscribeToTaps(onTap);
  expect(onTap.mock.calls).toEqual([["/practice"]]);
});

it("clears the response that launched the app", () => {
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  createDeviceNotificationService().subscribeToTaps(onTap);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("reports a tap while the app runs", () => {
  const onTap = jest.fn();
  createDeviceNotificationService().subscribeToTaps(onTap);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(RESPONSE);
  expect(onTap.mock.calls).toEqual([["/practice"]]);
});

it.each([false, true])(
  "presents a banner and sound unless muted (isMuted: %s)",
  async (isMuted) => {
    createDeviceNotificationService().setIsMuted(isMuted);
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: !isMuted,
      shouldPlaySound: !isMuted,
      shouldShowList: true,
    });
  },
);

describe("on Android", () => {
  let platform;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, "OS", "android");
  });
  afterEach(() => platform.restore());

  it("creates the channel", async () => {
    await createDeviceNotificationService().configureChannel("Reminders");
    expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
      ["reminders", { name: "Reminders" }],
    ]);
  });

  it.each([
    ["DEFAULT", "granted"],
    ["NONE", "denied"],
  ])("reports a channel of importance %s as %s", async (importanceName, expected) => {
    const importance = Notifications.AndroidImportance[importanceName];
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
    expect(await createDeviceNotificationService().getPermission()).toBe(expected);
  });
});
