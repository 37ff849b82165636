import { createContext } from 'react';

/** Where a spot's page is: on a screen of its own, shown in the pager, or waiting beside the shown page. */
export const PageRoleContext = createContext<'standalone' | 'current' | 'adjacent'>('standalone');
