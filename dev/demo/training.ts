import { DAY_MS, HOUR_MS, MINUTE_MS, type RunForm, type Visibility } from '@lamppost/core';
import { diceFor, type Dice } from './dice';
import { DEMO_NAMES, type DemoName } from './people';
import { HOME_STATION, OTHER_STATIONS, QUIET_STATION, type DemoStation } from './places';
import type { Effort } from './recording';

const PAST_WEEKS = 3;
const SHORTEST_OUTING_MS = 6 * MINUTE_MS;
/** The first of the cast meet at the home station, and run more than the others. */
const CREW_SIZE = 10;
const KEEP_TO_THEMSELVES: Partial<Record<DemoName, Visibility>> = {
  'Ada Ritter': 'followers',
  'Zoë Hasler': 'private',
  'Priya Nair': 'followers',
};

const TITLES = {
  morning: ['Morning run', 'Before work', 'Early loop', 'Easy shakeout', 'Bakery run 🥐'],
  noon: ['Lunch run', 'Between meetings', 'Tempo', 'Fresh air'],
  evening: ['Evening run', 'After work', 'Crew night', 'Lamppost to lamppost', 'Föhn in my face'],
  long: ['Long run', 'Weekend miles', 'Marathon training', 'The long way round', 'Slow and chatty'],
  anytime: ['First of the week', 'Quick loop', 'Legs felt good', 'Recovery jog', '10K training'],
};
const HOURS = { morning: 6, noon: 11.7, evening: 17.5, long: 8.5 };

export interface Outing extends Effort, RunForm {
  station: DemoStation;
  distanceM: number;
}

interface Habits extends Omit<Outing, 'startedAt' | 'title' | 'visibility'> {
  name: DemoName;
  runsPerWeek: number;
}

function habitsOf(name: DemoName, dice: Dice): Habits {
  const number = DEMO_NAMES.indexOf(name);
  const ownStation = number < CREW_SIZE ? null : OTHER_STATIONS[number % OTHER_STATIONS.length];
  return {
    name,
    station: ownStation ?? HOME_STATION,
    runsPerWeek: ownStation ? 1 : 3,
    distanceM: dice.between(3500, 7000),
    paceSPerKm: dice.between(280, 400),
    wearsStrap: number % 3 !== 2,
    countsSteps: number % 4 !== 3,
  };
}

function usualOuting(habits: Habits, midnight: number, isWeekend: boolean, dice: Dice): Outing {
  const kind = isWeekend ? 'long' : dice.pick(['morning', 'noon', 'evening'] as const);
  const visibility = dice.chance(0.75) ? 'public' : dice.pick(['followers', 'private'] as const);
  return {
    ...habits,
    startedAt: Math.round(midnight + (HOURS[kind] + dice.between(0, 1.5)) * HOUR_MS),
    distanceM: habits.distanceM * (isWeekend ? dice.between(1.3, 2) : dice.between(0.7, 1.2)),
    paceSPerKm: habits.paceSPerKm * dice.between(0.94, 1.08),
    title: dice.pick(TITLES[kind]),
    visibility: KEEP_TO_THEMSELVES[habits.name] ?? visibility,
  };
}

/** Leaves room for hills, and for a loop that comes out longer than asked. */
const msPerMeter = ({ paceSPerKm }: Pick<Effort, 'paceSPerKm'>): number => paceSPerKm * 1.5;

/** A run in what there has been of the week, so that boards are lit early on a Monday too. */
function squeezedIn(habits: Habits, monday: number, now: number, dice: Dice): Outing {
  const fitsM = ((now - monday) / msPerMeter(habits)) * dice.between(0.8, 1);
  const distanceM = Math.min(habits.distanceM, fitsM);
  const latestStart = now - distanceM * msPerMeter(habits);
  return {
    ...habits,
    distanceM,
    startedAt: Math.round(dice.between(Math.max(monday, latestStart - 3 * HOUR_MS), latestStart)),
    title: dice.pick(TITLES.anytime),
    visibility: KEEP_TO_THEMSELVES[habits.name] ?? 'public',
  };
}

function weekOf(habits: Habits, monday: number, isPast: boolean): Outing[] {
  const dice = diceFor(`${habits.name} ${monday}`);
  const firstDayFor = (run: number): number => Math.floor((run * 7) / habits.runsPerWeek);
  return Array.from({ length: habits.runsPerWeek }, (_, run) => {
    const day = Math.floor(dice.between(firstDayFor(run), firstDayFor(run + 1)));
    const outing = usualOuting(habits, monday + day * DAY_MS, day >= 5, dice);
    const away = dice.pick(isPast ? [QUIET_STATION] : OTHER_STATIONS);
    return dice.chance(0.12) ? { ...outing, station: away } : outing;
  });
}

interface Period {
  /** When this week began. */
  monday: number;
  since: number;
  now: number;
}

/** A runner's outings in a period, of which only the last weeks are filled. */
export function outingsOf(name: DemoName, { monday, since, now }: Period): Outing[] {
  const dice = diceFor(name);
  const habits = habitsOf(name, dice);
  const outings = Array.from({ length: PAST_WEEKS + 1 }, (_, week) => PAST_WEEKS - week)
    .flatMap((weeksAgo) => weekOf(habits, monday - weeksAgo * 7 * DAY_MS, weeksAgo > 0))
    .filter(({ startedAt }) => startedAt >= since)
    .filter((outing) => outing.startedAt + outing.distanceM * msPerMeter(outing) < now);

  const earliestFinish = monday + SHORTEST_OUTING_MS;
  const onTheBoard =
    since >= earliestFinish ||
    outings.some(({ startedAt, station }) => startedAt >= monday && station === habits.station);
  if (onTheBoard || now < earliestFinish) return outings;
  const pastWeeks = outings.filter(({ startedAt }) => startedAt < monday);
  return [...pastWeeks, squeezedIn(habits, monday, now, dice)];
}
