import type { Feature } from '../kernel/feature';
import { auth } from './auth';
import { chooseRole } from './choose-role';
import { clearExpiredSignIns } from './clear-expired-sign-ins';
import { getAccount } from './get-account';
import { requestCode } from './request-code';
import { setPassword } from './set-password';
import { signOut } from './sign-out';
import { updateAccount } from './update-account';

export const accounts = {
  handlers: { requestCode, auth, getAccount, chooseRole, updateAccount, setPassword, signOut },
  jobs: { clearExpiredSignIns },
} satisfies Feature;
