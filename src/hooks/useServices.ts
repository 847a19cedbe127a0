import { type Context, createContext, use } from 'react';

import type { ViewAdapters } from '../platform/adapters';
import type { AppServices } from '../services/appServices';
import type { UserServices } from '../services/userServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);
export const ViewAdaptersContext = createContext<ViewAdapters | null>(null);

function useProvidedValue<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useAppServices(): AppServices {
  return useProvidedValue(AppServicesContext, 'AppServicesContext');
}

export function useUserServices(): UserServices {
  return useProvidedValue(UserServicesContext, 'UserServicesContext');
}

export function useViewAdapters(): ViewAdapters {
  return useProvidedValue(ViewAdaptersContext, 'ViewAdaptersContext');
}
