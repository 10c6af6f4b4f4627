import { ApiClient } from '../../src/client/apiClient';
import { PASSWORD } from './family';

/** The same person, on another device. */
export async function signInAgain(person: { url: string; email: string }, deviceName?: string) {
  const { url, email } = person;
  const { token, accountId } = await new ApiClient(url).call('signIn', {
    body: { email, password: PASSWORD, deviceName },
  });
  return Object.assign(new ApiClient(url, token), { email, accountId });
}
