import { hash, verify } from '@node-rs/argon2';
import { randomToken } from '../../support/secrets';

// The same password can arrive composed from one keyboard and decomposed from another.
const normalize = (password: string) => password.normalize('NFKC');

/** Argon2id, the library's default, at OWASP's recommended cost. */
export const hashPassword = (password: string) =>
  hash(normalize(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

const decoyHash = hashPassword(randomToken());

/** Takes as long without a stored hash as with one, so timing doesn't tell who has an account. */
export async function isRightPassword(passwordHash: string | null | undefined, password: string) {
  return verify(passwordHash ?? (await decoyHash), normalize(password));
}
