import type { Credentials } from '@social-care-shift/core';
import { object, string, type ObjectSchema } from 'yup';
import { t } from '../../i18n';
import type { SignInState } from '../../session/signIn.slice';

export function credentialsForm(): ObjectSchema<Credentials> {
  return object({
    orgCode: string().trim().required(t('signIn.missing.orgCode')),
    username: string().trim().required(t('signIn.missing.username')),
    password: string().required(t('signIn.missing.password')),
  });
}

/** A login that is still remembered means that its session expired. */
export function signInNotices({ login, waiting, hasUnsavedWork }: SignInState): string[] {
  const own = t(hasUnsavedWork ? 'signIn.ownUnsaved' : 'signIn.own', { count: waiting.own });
  return [
    ...(login ? [t('signIn.expired') + (waiting.own > 0 ? ` ${own}` : '')] : []),
    ...(waiting.others > 0 ? [t('signIn.others', { count: waiting.others })] : []),
  ];
}
