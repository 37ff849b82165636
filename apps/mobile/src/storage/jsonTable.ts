import type { Store } from 'tinybase/store';
import { createObservable, type Observable } from './observable';

const JSON_CELL_ID = 'json';

/** A TinyBase table with one JSON document per row. Its value is all rows; an unchanged row keeps its identity. */
export interface JsonTable<Row> extends Observable<Row[]> {
  getRow(rowId: string): Row | undefined;
  setRow(rowId: string, row: Row): void;
  deleteRow(rowId: string): void;
}

export function createJsonTable<Row>(store: Store, tableId: string): JsonTable<Row> {
  const parsedRows = new Map<string, { json: string; row: Row }>();

  function getRow(rowId: string): Row | undefined {
    const json = store.getCell(tableId, rowId, JSON_CELL_ID);
    if (typeof json !== 'string') return undefined;
    if (parsedRows.get(rowId)?.json !== json) parsedRows.set(rowId, { json, row: JSON.parse(json) as Row });
    return parsedRows.get(rowId)?.row;
  }

  const listRows = () => store.getRowIds(tableId).map((rowId) => getRow(rowId) as Row);
  const rows = createObservable(listRows());
  store.addTableListener(tableId, () => rows.setValue(listRows()));

  return {
    getValue: rows.getValue,
    subscribe: rows.subscribe,
    getRow,
    setRow(rowId, row) {
      store.setCell(tableId, rowId, JSON_CELL_ID, JSON.stringify(row));
    },
    deleteRow(rowId) {
      store.delRow(tableId, rowId);
      parsedRows.delete(rowId);
    },
  };
}
