import type { Feature } from '../kernel/feature';
import { deleteAccount } from './delete-account';
import { eraseAgain } from './erase-again';
import { exportAccount } from './export-account';
import { getOpenBusiness } from './open-business';

export const privacy = {
  handlers: { exportAccount, getOpenBusiness, deleteAccount },
  jobs: { eraseAgain },
} satisfies Feature;
