import type { Topic } from "../../src/data/glossary/terms";
import { scene } from "./scene";

scene("glossary", async ({ page, preview, captureScreen, captureTour, pressButton, t }) => {
  const getTopicCard = (topic: Topic) =>
    page.getByRole("button", { name: `${t(`glossary.topics.${topic}`)}, ` });

  await preview.open("/glossary");
  await captureScreen("glossary");
  await captureTour("glossary", 3);
  await getTopicCard("playing").scrollIntoViewIfNeeded();
  await captureScreen("glossary-topics");
  for (const topic of ["parts", "temperaments", "playing"] as const) {
    await getTopicCard(topic).click();
    await captureScreen(`glossary-topic-${topic}`);
    await pressButton(t("common.back"));
  }

  await getTopicCard("harmony").click();
  await captureScreen("glossary-topic-harmony");
  await captureTour("glossary-topic", 2);
  await page.getByRole("searchbox").fill("xyz");
  await captureScreen("glossary-no-results");
  await page.getByRole("searchbox").fill("fret");
  await captureScreen("glossary-search");
});
