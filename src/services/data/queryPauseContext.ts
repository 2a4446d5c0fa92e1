import { createContext } from 'react';

/** While true, the live queries below keep their last result. They reload when it turns false. */
export const QueryPauseContext = createContext(false);
