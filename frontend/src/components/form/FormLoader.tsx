import { useState, type ReactNode } from 'react';

import type { QueryState } from '../../hooks/useDatabaseQuery';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (initialData: Data) => ReactNode;
}

/** Gives a form the first result of `query` only, so that later commits and syncs do not disturb it. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  const [initialData, setInitialData] = useState(query.data);
  if (initialData !== undefined) return children(initialData);
  if (query.data !== undefined) setInitialData(query.data);
  return (
    <Screen title={title} isForm>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
