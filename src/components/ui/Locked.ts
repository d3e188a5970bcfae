import { createContext } from 'react';

/** On while a form is being saved. Its controls then take no change, since that would be lost. */
export const Locked = createContext(false);
