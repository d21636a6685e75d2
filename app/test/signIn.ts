import { FAKE_CODE } from '../../dev/app/fakeSignIn';
import { tap, type, wait } from './driver';

/** Signs in by e-mailed code from the open Sign-in screen. */
export async function signInByCode(email = 'ana@example.com', code = FAKE_CODE) {
  await type('E-mail', email);
  await tap('E-mail me a link');
  await type('6-digit code', code);
  await wait();
}
