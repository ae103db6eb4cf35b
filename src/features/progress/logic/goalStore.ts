import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {openStoredValue} from '@core/storage';

export const MIN_GOAL_MINUTES = 5;
export const MAX_GOAL_MINUTES = 60;
const DEFAULT_GOAL_MINUTES = 10;

const goalSchema = z.object({
  dailyMinutes: z.int().min(MIN_GOAL_MINUTES).max(MAX_GOAL_MINUTES),
  reminderTime: z.iso.time({precision: -1}).optional(),
  pushToken: z.string().optional(),
});

export type Goal = z.infer<typeof goalSchema>;

interface GoalState {
  goal: Goal;
  changeGoal(changes: Partial<Goal>): void;
}

function createGoalStore(services: Services): StoreApi<GoalState> {
  const storedGoal = openStoredValue(services, {
    name: 'goal',
    version: 1,
    schema: goalSchema,
  });
  return createStore<GoalState>((set, get) => ({
    goal: storedGoal.read() ?? {dailyMinutes: DEFAULT_GOAL_MINUTES},
    changeGoal(changes) {
      const goal = {...get().goal, ...changes};
      storedGoal.write(goal);
      set({goal});
    },
  }));
}

export const getGoalStore = defineSingleton(createGoalStore);
export const useGoal = createStoreHook(getGoalStore);
