import { pathToFileURL } from 'node:url';
import type { PaymentProvider } from '../ports/payments';
import type { SmsSender } from '../ports/ports';
import { blame, type Environment, StartError } from './environment';

/** A provider comes from the file that `setting` names, whose `factory` is given the environment. */
interface ProviderKind<Provider> {
  setting: string;
  factory: string;
  methods: (keyof Provider & string)[];
}

export const paymentsModule: ProviderKind<PaymentProvider> = {
  setting: 'PAYMENTS_MODULE',
  factory: 'createPayments',
  methods: ['start', 'lookUp', 'close', 'refund', 'verifyNotification'],
};

export const smsModule: ProviderKind<SmsSender> = {
  setting: 'SMS_MODULE',
  factory: 'createSms',
  methods: ['sendCode'],
};

type Factory<Provider> = (env: Environment) => Provider | Promise<Provider>;

/** Null where no module is named: that function is then unavailable. */
export async function loadProvider<Provider>(
  { setting, factory, methods }: ProviderKind<Provider>,
  env: Environment,
): Promise<Provider | null> {
  const path = env[setting];
  if (!path) return null;

  const loading = import(pathToFileURL(path).href) as Promise<Record<string, Factory<Provider>>>;
  const create = (await loading.catch(blame(`${setting} cannot be loaded`)))[factory];
  if (typeof create !== 'function') throw new StartError(`${setting} must export ${factory}`);

  const provider = await create(env);
  const missing = methods.filter((method) => typeof provider?.[method] !== 'function');
  if (missing.length > 0) {
    throw new StartError(`${setting} gave a provider without ${missing.join(', ')}`);
  }
  return provider;
}
