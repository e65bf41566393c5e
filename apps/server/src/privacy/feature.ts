import type { Feature } from '../kernel/feature';
import { deleteAccount, eraseAgain } from './delete-account';
import { exportAccount } from './export-account';
import { getOpenBusiness } from './open-business';

export const privacy = {
  handlers: { exportAccount, getOpenBusiness, deleteAccount },
  jobs: { eraseAgain },
} satisfies Feature;
