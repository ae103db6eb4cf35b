/** Returns the first unit or course with an uncleared level, searching from `startId` and then from the beginning. */
export function findUncleared<Item extends {id: string; levelIds: string[]}>(
  items: Item[],
  startId: string,
  areCleared: (levelIds: string[]) => boolean,
): Item | undefined {
  const startIndex = Math.max(
    items.findIndex(({id}) => id === startId),
    0,
  );
  return [...items.slice(startIndex), ...items].find(
    ({levelIds}) => !areCleared(levelIds),
  );
}
