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
  await page
    .getByRole("button", { name: `${t("glossary.terms.barre.name")}, ` })
    .first()
    .evaluate((card) => card.scrollIntoView({ block: "nearest", inline: "center" }));
  await captureScreen("glossary-topic-swiped");
  await page.getByRole("searchbox").fill("xyz");
  await captureScreen("glossary-no-results");
  await page.getByRole("searchbox").fill("fret");
  await captureScreen("glossary-search");
});

scene("term drawings", async ({ page, preview, captureScreen, pressButton, t }) => {
  await preview.open("/glossary");
  const termIds = [
    "relief",
    "liftedFret",
    "saddle",
    "scaleLength",
    "cent",
    "minor",
    "harmonic",
    "frequency",
    "additiveMeter",
    "woundString",
    "gain",
    "pureInterval",
    "barre",
    "makam",
  ] as const;
  for (const termId of termIds) {
    const { name, summary } = t(`glossary.terms.${termId}`, { returnObjects: true });
    await page.getByRole("searchbox").fill(name);
    await pressButton(`${name}, ${summary}`);
    await captureScreen(`glossary-term-${termId}`);
    await pressButton(t("common.close"));
  }
});

scene("glossary links", async ({ page, preview, captureScreen, pressButton, t }) => {
  const linkLabel = t("glossary.linkLabel", { name: t("glossary.terms.tension.name") });
  await preview.open("/tension", { plan: "yearly", guitar: "electric" });
  await page.getByRole("button", { name: linkLabel }).scrollIntoViewIfNeeded();
  await captureScreen("glossary-links");
  await pressButton(linkLabel);
  await pressButton(t("glossary.terms.scaleLength.name"));
  await captureScreen("glossary-links-sheet");

  for (const tool of ["saddles", "intonation-map", "pickup-balance", "neck-relief", "restring"]) {
    await preview.open(`/${tool}`, { plan: "yearly", guitar: "electric" });
    await page
      .getByRole("button", { name: t("glossary.linkLabel", { name: "" }) })
      .first()
      .scrollIntoViewIfNeeded();
    await captureScreen(`glossary-links-${tool}`);
  }
});
