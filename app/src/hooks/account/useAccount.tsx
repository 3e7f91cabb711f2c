import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Provider, useSelector } from 'react-redux';
import type { Account } from '../../services/account';
import type { AccountState } from '../../store/accountStore';

const AccountContext = createContext<Account | undefined>(undefined);

interface AccountScopeProps {
  account: Account;
  children: ReactNode;
}

/** Wraps everything that is shown while somebody is signed in. */
export function AccountScope({ account, children }: AccountScopeProps): ReactElement {
  return (
    <AccountContext value={account}>
      <Provider store={account.store}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </Provider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountScope above it');
  return account;
}

export const useAccountSelector = useSelector.withTypes<AccountState>();
