// The runner's food and kit. Each list entry is a record, so that edits on two phones merge.
import {z} from 'zod';
import {allowNull, defineRecordType, recordIdSchema} from './common.js';

/** The maximum of each nutrient in one serving. */
export const NUTRIENT_LIMITS = {carbsG: 200, sodiumMg: 5000, caffeineMg: 400, fluidMl: 2000};

export const PACKING_LIMITS = {
  maxProductNameLength: 40,
  maxMixItemCount: 12,
  maxMealServingCount: 9,
  maxChecklistItemCount: 500,
  maxChecklistNameLength: 300,
};

// The parent is the race and not the checkpoint, so that deleting a checkpoint keeps its bag's items.
const defineRaceChild = fields =>
  defineRecordType({
    fields: {raceId: recordIdSchema, ...fields},
    parent: {type: 'race', field: 'raceId'},
  });

export const packingRecordTypes = {
  // One serving of a food or drink. Every race of the account can use it.
  product: defineRecordType({
    fields: {
      name: z.string().trim().min(1).max(PACKING_LIMITS.maxProductNameLength),
      ...Object.fromEntries(
        Object.entries(NUTRIENT_LIMITS).map(([name, maximum]) => [
          name,
          z.number().min(0).max(maximum).default(0),
        ]),
      ),
    },
  }),
  // One serving every `intervalMinutes`, from `startHour` of the race. The id is `raceId:productId`.
  mixItem: defineRaceChild({
    productId: recordIdSchema,
    intervalMinutes: z.int().min(5).max(1440),
    startHour: z.int().min(0).max(300).default(0),
  }),
  // Servings eaten at a checkpoint and not carried. The id is `checkpointId:productId`.
  mealItem: defineRaceChild({
    checkpointId: recordIdSchema,
    productId: recordIdSchema,
    servingCount: z.int().min(1).max(PACKING_LIMITS.maxMealServingCount),
  }),
  // `checkpointId` is null for the start.
  checklistItem: defineRaceChild({
    checkpointId: allowNull(recordIdSchema),
    name: z.string().trim().min(1).max(PACKING_LIMITS.maxChecklistNameLength),
    sortIndex: z.int().nonnegative().default(0),
    isChecked: z.boolean().default(false),
  }),
  // The `amount` of a computed supply line when the runner ticked it. The id is the line's.
  supplyCheck: defineRaceChild({amount: z.number().nonnegative()}),
};
