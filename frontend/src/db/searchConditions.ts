import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { splitSearchWords } from '../domain/searchText';
import { matchAll } from './conditions';
import { donors, parts } from './schema/recordTables';

/** `instr` has no wildcards, so `word` needs no escaping. */
function containsWord(column: SQLiteColumn, word: string): SQL {
  return sql`instr(${column}, ${word}) > 0`;
}

/** A blank `query` matches every row, and one that holds only punctuation matches none. */
function matchEveryWord(query: string, createCondition: (word: string) => SQL): SQL {
  const words = splitSearchWords(query);
  return words.length === 0 && query.trim() !== '' ? sql`0` : matchAll(words.map(createCondition));
}

/** True when the normalized text in `column` contains every word of `query`, in any order. */
export function matchesSearch(column: SQLiteColumn, query: string): SQL {
  return matchEveryWord(query, (word) => containsWord(column, word));
}

/** True when every word of `query` occurs in the part's own text or in its donor's name. */
export function matchesPartSearch(query: string): SQL {
  return matchEveryWord(query, (word) => {
    const donorIds = sql`SELECT ${donors.id} FROM ${donors} WHERE ${donors.deletedAt} IS NULL AND ${containsWord(donors.searchTitle, word)}`;
    return sql`(${containsWord(parts.searchText, word)} OR ${parts.donorId} IN (${donorIds}))`;
  });
}
