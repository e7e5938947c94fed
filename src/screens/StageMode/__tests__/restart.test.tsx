import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { Linking } from "react-native";

import { advanceTime, pressControl } from "@test/renderApp";

import { getSongTitle, openStage, pressPedal } from "./helpers";

const OFFER_TITLE = "Back to your set?";

async function relaunchAfterWrite(app) {
  await advanceTime(300);
  return app.relaunchApp();
}

it("offers at launch to resume at the same song", async () => {
  const app = await openStage();
  await pressPedal(app.services);

  await relaunchAfterWrite(app);
  await pressControl("Resume");

  expect(getSongTitle()).toBe("Scarborough Fair");
});

it("offers a set that was interrupted in its first song", async () => {
  await relaunchAfterWrite(await openStage());

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

it("makes no offer after the player left Stage Mode", async () => {
  const app = await openStage();
  await pressPedal(app.services);
  await pressControl("Leave Stage Mode");

  await relaunchAfterWrite(app);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it("makes no offer a day later", async () => {
  const app = await openStage();
  app.services.clock.setTime(addDays(app.services.clock.getNowMs(), 1));

  await relaunchAfterWrite(app);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it("makes no offer when the launch link opens Stage Mode", async () => {
  const app = await openStage();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("truepeg://setlists/friday/stage");

  await relaunchAfterWrite(app);

  expect(getSongTitle()).toBe("The Water Is Wide");
  expect(screen.queryByText(OFFER_TITLE, { includeHiddenElements: true })).toBeNull();
});

describe("a declined offer", () => {
  async function declineOffer() {
    const app = await openStage();
    await pressPedal(app.services);
    const relaunchedApp = await relaunchAfterWrite(app);
    await pressControl("Close");
    return relaunchedApp;
  }

  it("does not return at the next launch", async () => {
    await relaunchAfterWrite(await declineOffer());

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it("remains on the Setlists tab", async () => {
    await declineOffer();

    await pressControl("Setlists", "tab");
    await pressControl("Resume Friday set");

    expect(getSongTitle()).toBe("Scarborough Fair");
  });
});
