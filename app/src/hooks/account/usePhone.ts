import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Phone } from '../../services/phone';
import type { Session } from '../../store/session.slice';

export const PhoneContext = createContext<Phone | undefined>(undefined);

export function usePhone(): Phone {
  const phone = useContext(PhoneContext);
  if (!phone) throw new Error('usePhone needs a PhoneContext above it');
  return phone;
}

export function useSession(): Session {
  const { session } = usePhone();
  return useSyncExternalStore(session.subscribe, session.getState);
}
