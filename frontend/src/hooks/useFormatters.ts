import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Formatters } from '../domain/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
