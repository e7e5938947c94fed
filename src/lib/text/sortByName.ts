export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  // `localeCompare` makes Hermes create a platform collator for every comparison.
  const collator = new Intl.Collator();
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}
