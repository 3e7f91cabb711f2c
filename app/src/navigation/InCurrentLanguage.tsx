import { Fragment, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '../i18n';

/** Mounts a screen anew when the language changes, so that no text or date has to watch for that. */
export function InCurrentLanguage({ children }: PropsWithChildren): ReactNode {
  const language = useSyncExternalStore(watchLanguage, () => i18n.language);
  return <Fragment key={language}>{children}</Fragment>;
}

function watchLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}
