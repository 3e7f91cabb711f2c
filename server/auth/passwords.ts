import { hash, verify } from '@node-rs/argon2';
import { nameSchema } from '@social-care-shift/core/wire';

export const newPasswordSchema = nameSchema.min(10, 'A password needs at least 10 characters.');

export interface PasswordCost {
  /** In KiB. */
  memoryCost: number;
  timeCost: number;
}

/** OWASP's recommendation for argon2id, which is the library's default algorithm. */
export const STANDARD_COST: PasswordCost = { memoryCost: 19 * 1024, timeCost: 2 };

/** For tests and simulations only. */
export const LOWEST_COST: PasswordCost = { memoryCost: 8, timeCost: 1 };

// Keyboards differ in whether they type "ü" as one character or as two.
export function hashPassword(password: string, cost: PasswordCost): Promise<string> {
  return hash(password.normalize(), cost);
}

/** Takes as long without a hash as with one, so that timing does not tell which accounts exist. */
export async function matchesPassword(
  password: string,
  passwordHash: string | null | undefined,
  cost: PasswordCost,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize());
  await hashPassword(password, cost);
  return false;
}
