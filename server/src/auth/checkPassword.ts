import type { Services } from '../services.js';
import { verifyPassword } from './passwords.js';

interface PasswordAttempt {
  email: string;
  password: string;
  clientAddress: string | undefined;
}

/** Gives the user's id if the password is right. Throttled. */
export function checkPassword(
  { database, attemptThrottle }: Pick<Services, 'database' | 'attemptThrottle'>,
  { email, password, clientAddress }: PasswordAttempt,
): Promise<string | undefined> {
  return attemptThrottle.runAttempt({ account: email, clientAddress }, async () => {
    const user = await database
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst();
    return (await verifyPassword(user?.passwordHash, password)) ? user?.id : undefined;
  });
}
