import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore, type ReactNode } from 'react';
import type { AppAdapters } from '../adapters/appAdapters';
import type { ApiClient } from '../api/apiClient';
import type { Services } from './createServices';
import type { Account } from './session/account';

const ServicesContext = createContext<Services | null>(null);
const AccountContext = createContext<Account | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Remounts `children` when the account changes, so that no state of one account reaches the next. */
export function ServicesProvider({ services, children }: ServicesProviderProps) {
  const account = useSyncExternalStore(services.session.subscribe, () => services.session.getValue().account);
  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <QueryClientProvider key={account?.userId} client={(account ?? services.signedOut).queryClient}>
          {children}
        </QueryClientProvider>
      </AccountContext>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider');
  return services;
}

export function useAdapters(): AppAdapters {
  return useServices().adapters;
}

/** Throws while signed out. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in session');
  return account;
}

/** Returns the signed-in account's client, or one without a token. */
export function useApi(): ApiClient {
  const { signedOut } = useServices();
  return (useContext(AccountContext) ?? signedOut).api;
}
