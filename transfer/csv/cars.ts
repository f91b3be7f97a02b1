import { fold } from '@/utils/text';

/** Rows by the car that they name, whatever its letter case. Rows that name none share `''`. */
export function groupByCar<Entry>(
  rows: readonly Entry[],
  carOf: (row: Entry) => string,
): Map<string, Entry[]> {
  const cars = new Map<string, Entry[]>();
  for (const row of rows) {
    const car = fold(carOf(row));
    const group = cars.get(car);
    if (group) group.push(row);
    else cars.set(car, [row]);
  }
  return cars;
}
