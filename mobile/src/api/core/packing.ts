/** JSON with its lists of like records turned into columns, which takes a chart's points to a third of their size. */

type Fields = Record<string, unknown>;
/** An array of cells, or strings joined by commas, in which an empty string repeats the previous one. */
type Column = unknown[] | string;

const COLUMNS = '$columns';

const isRecord = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const mapFields = <From>(fields: Record<string, From>, change: (value: From, name: string) => unknown): Fields =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, change(value, name)]));

function isTable(list: unknown[]): list is [Fields, ...Fields[]] {
  const names = isRecord(list[0]) ? Object.keys(list[0]) : [];
  const isAlike = (row: unknown): boolean =>
    isRecord(row) && Object.keys(row).length === names.length && names.every((name) => Object.hasOwn(row, name));
  return list.length > 1 && names.length > 0 && list.every(isAlike);
}

function toColumn(cells: unknown[]): Column {
  const canJoin = cells.every((cell) => typeof cell === 'string' && cell !== '' && !cell.includes(','));
  return canJoin ? cells.map((cell, at) => (cell === cells[at - 1] ? '' : cell)).join() : cells.map(pack);
}

function cellsOf(column: Column): unknown[] {
  let previous = '';
  return typeof column === 'string'
    ? column.split(',').map((text) => (previous = text || previous))
    : column.map(unpack);
}

function rowsOf(columns: Record<string, Column>): Fields[] {
  const rows: Fields[] = [];
  for (const [name, column] of Object.entries(columns)) {
    cellsOf(column).forEach((cell, at) => ((rows[at] ??= {})[name] = cell));
  }
  return rows;
}

export function pack(value: unknown): unknown {
  if (!Array.isArray(value)) return isRecord(value) ? mapFields(value, pack) : value;
  if (!isTable(value)) return value.map(pack);
  return { [COLUMNS]: mapFields(value[0], (_, name) => toColumn(value.map((row) => row[name]))) };
}

export function unpack(value: unknown): unknown {
  if (!isRecord(value)) return Array.isArray(value) ? value.map(unpack) : value;
  return COLUMNS in value ? rowsOf(value[COLUMNS] as Record<string, Column>) : mapFields(value, unpack);
}
