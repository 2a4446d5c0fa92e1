import { createContext, useContext } from 'react';

import type { DataClient } from './sessionTypes';

export const DataClientContext = createContext<DataClient | null>(null);

export function useDataClient(): DataClient {
  const client = useContext(DataClientContext);
  if (!client) throw new Error('useDataClient must be called inside DataProvider');
  return client;
}
