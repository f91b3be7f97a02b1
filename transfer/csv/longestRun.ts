import { daysBetween } from '@/rules/calendar';
import type { Point } from '@/rules/records';

interface Link {
  index: number;
  odometer: number;
  previous: Link | undefined;
}

/**
 * The most points that never go down, from points in date order. Where two compete for one place,
 * the one that asks for steadier driving stays: the other is more likely the typing slip.
 */
export function longestRun<Entry extends Point>(points: readonly Entry[]): Entry[] {
  const places = longestRunIndexes(points);
  const run: Entry[] = [];
  let firstRival = 0;

  places.forEach((_, place) => {
    const nextIndex = places[place + 1] ?? points.length;
    const rivals = points.slice(firstRival, nextIndex);
    const strainOf = (rival: Entry): number =>
      strain(run.at(-1), rival) + strain(rival, points[nextIndex]);
    const steadiest = rivals.reduce((best, next) =>
      strainOf(next) < strainOf(best) ? next : best,
    );

    run.push(steadiest);
    firstRival += rivals.indexOf(steadiest) + 1;
  });
  return run;
}

/** Patience sorting: `ends[n]` is the lowest end of any run of n + 1 points so far. */
function longestRunIndexes(points: readonly Point[]): number[] {
  const ends: Link[] = [];
  points.forEach(({ odometer }, index) => {
    let [low, high] = [0, ends.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((ends[middle]?.odometer ?? 0) <= odometer) low = middle + 1;
      else high = middle;
    }
    ends[low] = { index, odometer, previous: ends[low - 1] };
  });

  const indexes: number[] = [];
  for (let link = ends.at(-1); link; link = link.previous) indexes.push(link.index);
  return indexes.reverse();
}

/** Lowest when a distance is spread evenly over its days; infinite when it goes down. */
function strain(from: Point | undefined, to: Point | undefined): number {
  if (!from || !to) return 0;
  const rise = to.odometer - from.odometer;
  return rise < 0 ? Infinity : rise ** 2 / Math.max(1, daysBetween(from.date, to.date));
}
