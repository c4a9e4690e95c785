// A supply line is `{id, kind, product, amount, reserve}`. `kind` is 'product', 'headlamp' or a field
// of a packing list's `supplies`. `id` is stable while the plan changes.

// These amounts move a little with each new estimate, which does not undo a tick.
const MIN_CHECKED_SHARES = {waterMl: 0.9, saltG: 0.9};

export const hasOwnSupplies = checkpoint => checkpoint.hasCrewAccess || checkpoint.hasDropBag;

function createLine(listId, kind, {supplies, reserve}) {
  return {id: `${listId}:${kind}`, kind, amount: supplies[kind], reserve: reserve[kind]};
}

const isNeeded = line => line.amount + line.reserve > 0;

/** The food and salt of a packing list, or of a run of its legs. */
function listFoodLines(listId, section) {
  const productLines = new Map();
  for (const [fieldName, {products}] of [
    ['amount', section.supplies],
    ['reserve', section.reserve],
  ]) {
    for (const {product, count} of products) {
      if (!productLines.has(product)) {
        productLines.set(product, {
          id: `${listId}:${product.id}`,
          kind: 'product',
          product,
          amount: 0,
          reserve: 0,
        });
      }
      productLines.get(product)[fieldName] = count;
    }
  }
  return [
    createLine(listId, 'gelCount', section),
    ...productLines.values(),
    createLine(listId, 'saltG', section),
  ].filter(isNeeded);
}

/** The supply lines of everything that the bags of the race `raceId` hold. */
export const buildShoppingList = (raceId, packing) => listFoodLines(`${raceId}:shopping`, packing);

/**
 * One bag for the start, whose `checkpoint` and `arrivingLeg` are null, and for each checkpoint with
 * crew access or a drop bag. `supplyLines` last for `distanceM`, until `nextCheckpoint`. Water is
 * refilled on the way, so its line lasts only to the next water. `items` are its `checklistItems`.
 */
export function listBags({raceId, legs, checklistItems}) {
  return legs.flatMap(({resupply, waterCarry}, index) => {
    if (!resupply) return [];
    const arrivingLeg = legs[index - 1] ?? null;
    const checkpoint = arrivingLeg?.checkpoint ?? null;
    const id = checkpoint?.id ?? raceId;
    const {headlamp} = resupply;
    // Nobody fills the bottles in a drop bag.
    const hasWater = waterCarry && (!checkpoint || checkpoint.hasCrewAccess);
    return {
      id,
      checkpoint,
      arrivingLeg,
      nextCheckpoint: resupply.checkpoint,
      distanceM: resupply.distanceM,
      supplyLines: [
        ...listFoodLines(id, resupply),
        ...(hasWater ? [createLine(id, 'waterMl', waterCarry)].filter(isNeeded) : []),
        ...(headlamp
          ? [{id: `${id}:headlamp`, kind: 'headlamp', headlamp, amount: 1, reserve: 0}]
          : []),
      ],
      items: checklistItems.filter(item => item.checkpointId === (checkpoint?.id ?? null)),
    };
  });
}

/** Whether `checkedAmount`, which the runner ticked earlier, still covers `line` and its reserve. */
export const isSupplyLineCovered = (line, checkedAmount) =>
  checkedAmount >= (line.amount + line.reserve) * (MIN_CHECKED_SHARES[line.kind] ?? 1);
