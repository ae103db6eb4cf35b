import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

import {createStoreHook, defineSingleton, type Services} from '@core/services';
import {createId, openRecordTable} from '@core/storage';

import {getGoalStore} from './goalStore';
import {formatLocalDate, splitAtMidnight, type StudyDay} from './studyDays';

/** Study of the same subject that resumes within this time continues its event. */
const MAX_EVENT_GAP_MS = 10 * 60_000;

const studyEventSchema = z.object({
  id: z.string(),
  type: z.enum(['video', 'level', 'practice', 'word']),
  refId: z.string(),
  minutes: z.number(),
  at: z.iso.datetime(),
  /** The unit's title, so that the history needs no course data. */
  title: z.object({zh: z.string(), en: z.string(), lo: z.string()}).optional(),
});

const studyDaySchema = z.object({
  date: z.iso.date(),
  seconds: z.number(),
  goalMinutes: z.number(),
});

export type StudyEvent = z.infer<typeof studyEventSchema>;
export type StudySubject = Pick<StudyEvent, 'type' | 'refId' | 'title'>;

interface StudyState {
  daysByDate: Record<string, StudyDay>;
  /** Adds the `seconds` of study that ended at `endMs`, by default now. */
  recordStudy(subject: StudySubject, seconds: number, endMs?: number): void;
  /** Newest first. Events stay in storage, so their number does not slow a save. */
  listEventIds(): string[];
  readEvent(id: string): StudyEvent | undefined;
  /** Day totals, and so the streak, are kept. */
  deleteEvents(ids: string[]): void;
}

function createStudyStore(services: Services): StoreApi<StudyState> {
  const events = openRecordTable(services, {
    name: 'studyEvents',
    version: 1,
    schema: studyEventSchema,
  });
  const days = openRecordTable(services, {
    name: 'studyDays',
    version: 1,
    schema: studyDaySchema,
  });
  const goalStore = getGoalStore(services);
  let latestEvent: {id: string; key: string; endMs: number} | undefined;

  const addToEvent = (
    subject: StudySubject,
    startMs: number,
    seconds: number,
  ): void => {
    const key = `${subject.type}/${subject.refId}/${formatLocalDate(startMs)}`;
    const continuedEvent =
      latestEvent?.key === key && startMs - latestEvent.endMs < MAX_EVENT_GAP_MS
        ? events.read(latestEvent.id)
        : undefined;
    const event = continuedEvent ?? {
      ...subject,
      id: createId(services),
      minutes: 0,
      at: new Date(startMs).toISOString(),
    };
    events.write(event.id, {...event, minutes: event.minutes + seconds / 60});
    latestEvent = {id: event.id, key, endMs: startMs + seconds * 1000};
  };

  return createStore<StudyState>((set, get) => {
    const saveDay = (day: StudyDay): void => {
      days.write(day.date, day);
      set({daysByDate: {...get().daysByDate, [day.date]: day}});
    };

    goalStore.subscribe(({goal}) => {
      const today = get().daysByDate[formatLocalDate(services.clock.now())];
      if (today) {
        saveDay({...today, goalMinutes: goal.dailyMinutes});
      }
    });

    return {
      daysByDate: Object.fromEntries(
        days.readAll().map(day => [day.date, day]),
      ),

      recordStudy(subject, totalSeconds, endMs = services.clock.now()) {
        for (const {startMs, seconds} of splitAtMidnight(endMs, totalSeconds)) {
          const date = formatLocalDate(startMs);
          const day = get().daysByDate[date] ?? {
            date,
            seconds: 0,
            goalMinutes: goalStore.getState().goal.dailyMinutes,
          };
          addToEvent(subject, startMs, seconds);
          saveDay({...day, seconds: day.seconds + seconds});
        }
      },

      listEventIds: () => events.listIds().reverse(),
      readEvent: events.read,
      deleteEvents: ids => ids.forEach(events.remove),
    };
  });
}

export const getStudyStore = defineSingleton(createStudyStore);
export const useStudy = createStoreHook(getStudyStore);
