import { type Context, createContext, use } from 'react';
import type { Account } from './account/account';
import type { Services } from './ports';

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<Account | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This component is rendered outside its provider.');
  return value;
}

export const useServices = () => useProvided(ServicesContext);

/** Only for what is rendered after sign-in. */
export const useAccount = () => useProvided(AccountContext);
