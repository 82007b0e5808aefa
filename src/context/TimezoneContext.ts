import {createContext} from 'react';

/** Replaces the active location's zone in `useFormatters`, for a record of another location. */
export const TimezoneContext = createContext<string | undefined>(undefined);
