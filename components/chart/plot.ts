import { scaleLinear, scaleUtc } from 'd3-scale';

import { type Day, dayNumber, firstOfMonth } from '@/rules/calendar';
import type { ChartPoint, ChartSeries } from '@/rules/chart';
import { formatDayAndMonth, formatMonth } from '@/utils/dates';
import type { Format } from '@/utils/format';

export const LABEL_SIZE = 12;
const CHARACTER_WIDTH = 7;
const DATE_LABEL_WIDTH = 76;
const MARGIN = { top: 20, right: 14, bottom: 28 };

export type LineTone = 'under' | 'over' | 'accent';

interface Tick {
  at: number;
  label: string;
}

/** A series laid out in pixels. */
export interface Plot {
  left: number;
  right: number;
  bottom: number;
  x: (day: number) => number;
  y: (odometer: number) => number;
  xTicks: Tick[];
  yTicks: Tick[];
  /** Null when the cap lies above the plot. */
  capY: number | null;
  /** One SVG path for each colour, in the order in which the colours first appear. */
  lines: [LineTone, string][];
}

export function toneOf({ pace }: ChartPoint): LineTone {
  if (!pace) return 'accent';
  return pace.overPace ? 'over' : 'under';
}

export function layOut(series: ChartSeries, width: number, height: number, format: Format): Plot {
  const { points, from, to, expected } = series;
  const lowest = points[0]?.odometer ?? 0;
  const highest = Math.max(points.at(-1)?.odometer ?? 0, expected?.to ?? 0, lowest + 1);

  const bottom = height - MARGIN.bottom;
  const y = scaleLinear([lowest, highest], [bottom, MARGIN.top]).nice(5);
  const odometers = y.ticks(5).filter(Number.isInteger);
  const inThousands = odometers.every((value) => value % 1000 === 0 && value < 1_000_000);
  const yTicks = odometers.map((value) => ({
    at: y(value),
    label: inThousands && value > 0 ? `${format.number(value / 1000)}k` : format.number(value),
  }));

  const left = Math.max(...yTicks.map(({ label }) => label.length)) * CHARACTER_WIDTH + 12;
  const right = width - MARGIN.right;
  const x = scaleLinear([dayNumber(from), dayNumber(to)], [left, right]);
  const days = tidyDays(from, to, Math.max(2, Math.floor((right - left) / DATE_LABEL_WIDTH)));
  const byMonth = days.every((day) => day === firstOfMonth(day));
  const xTicks = days.map((day) => ({
    at: x(dayNumber(day)),
    label: byMonth ? formatMonth(day) : formatDayAndMonth(day),
  }));

  const capY = expected && y(expected.cap) >= MARGIN.top ? y(expected.cap) : null;
  return { left, right, bottom, x, y, xTicks, yTicks, capY, lines: linesOf(points, x, y) };
}

/** The index of the point closest to a spot. */
export function nearestPoint(
  { x, y }: Plot,
  points: readonly ChartPoint[],
  spot: { x: number; y: number },
): number {
  const distances = points.map(({ day, odometer }) =>
    Math.hypot(x(day) - spot.x, y(odometer) - spot.y),
  );
  return distances.lastIndexOf(distances.reduce((a, b) => Math.min(a, b)));
}

/** Round dates, `most` at most. For d3 a count is only a hint, so the rest is thinned out. */
function tidyDays(from: Day, to: Day, most: number): Day[] {
  const ticks = scaleUtc([new Date(from), new Date(to)], [0, 1]).ticks(most);
  const days = [...new Set(ticks.map((tick) => tick.toISOString().slice(0, 10)))];
  const step = Math.ceil(days.length / most);
  return days.filter((_, index) => index % step === 0);
}

function linesOf(points: readonly ChartPoint[], x: Plot['x'], y: Plot['y']): Plot['lines'] {
  const paths = new Map<LineTone, string>();
  const spotOf = ({ day, odometer }: ChartPoint): string =>
    `${x(day).toFixed(1)} ${y(odometer).toFixed(1)}`;
  let [drawnTo] = points;
  let drawnTone: LineTone | undefined;

  points.forEach((point, index) => {
    const tone = toneOf(point);
    const next = points[index + 1];
    // Years of daily readings put many points on one pixel. Only a change of colour matters there.
    const isLost = drawnTo && next && toneOf(next) === tone && x(next.day) - x(drawnTo.day) < 1;
    if (!drawnTo || index === 0 || isLost) return;

    const move = tone === drawnTone ? '' : `M${spotOf(drawnTo)}`;
    paths.set(tone, `${paths.get(tone) ?? ''}${move}L${spotOf(point)}`);
    [drawnTo, drawnTone] = [point, tone];
  });
  return [...paths];
}
