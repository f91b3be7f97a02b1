import { readDateCell } from './dateCell';
import { readOdometerCell } from './odometerCell';
import type { Row } from './rows';
import { DATE_NAMES, isUnit, ODOMETER_NAMES } from './vocabulary';

export interface Table {
  title: string;
  /** Empty for a table without one. */
  header: string[];
  rows: Row[];
}

const namesDate = (cell: string): boolean => DATE_NAMES.some((matches) => matches(cell));
const namesOdometer = (cell: string): boolean =>
  ODOMETER_NAMES.some(({ matches }) => matches(cell));
const isValue = (cell: string): boolean => Boolean(readDateCell(cell) ?? readOdometerCell(cell));

/** Splits a file at its headers. A lone text above a header is that table's title. */
export function findTables(rows: readonly Row[]): Table[] {
  let table: Table = { title: '', header: [], rows: [] };
  const tables = [table];
  let hasValues = false;
  /** Lone texts since the last row: titles if a header follows, else remarks within the table. */
  let texts: Row[] = [];

  for (const row of rows) {
    const filled = row.cells.filter(Boolean);
    const isText = !filled.some(isValue);
    if (
      isText &&
      !hasValues &&
      namesBoth(table.header) &&
      filled.some(isUnit) &&
      !namesBoth(filled)
    ) {
      table.header = withUnits(table.header, row);
      continue;
    }
    if (isText && filled.length === 1) {
      texts.push(row);
      continue;
    }

    const isHeader = isText
      ? texts.length > 0 ||
        filled.some((cell) => namesDate(cell) || namesOdometer(cell)) ||
        (!hasValues && !namesBoth(table.header))
      : !filled.some(readDateCell) && namesBoth(filled);

    if (isHeader) {
      table = { title: texts.at(-1)?.cells.find(Boolean) ?? '', header: row.cells, rows: [] };
      tables.push(table);
      hasValues = false;
    } else {
      if (hasValues) texts.forEach((text) => table.rows.push(text));
      table.rows.push(row);
      hasValues = true;
    }
    texts = [];
  }
  return tables.filter(({ header, rows }) => header.length + rows.length > 0);
}

/** Some sheets give the units in a row of their own, under the header. */
function withUnits(header: readonly string[], units: Row): string[] {
  return header.map((name, column) =>
    isUnit(cellAt(units, column)) ? `${name} (${cellAt(units, column)})` : name,
  );
}

function namesBoth(cells: readonly string[]): boolean {
  return cells.some(namesDate) && cells.some(namesOdometer);
}

export function cellAt({ cells }: Row, column: number | undefined): string {
  return (column === undefined ? undefined : cells[column]) ?? '';
}

/** The cells of a column that hold anything. */
export function valuesIn({ rows }: Pick<Table, 'rows'>, column: number): string[] {
  return rows.map((row) => cellAt(row, column)).filter(Boolean);
}
