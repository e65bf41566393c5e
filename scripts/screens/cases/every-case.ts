import type { Routes } from '../../../apps/mobile/src/navigation/routes';
import { NAMED } from '../longest';
import { t } from '../words';
import { type Case, from, onlyEmpty, radio, startAt } from './case';
import { merchantCases } from './merchant';
import { resellerCases } from './reseller';

const signIn = startAt('signedOut');
const signUp = startAt('noRole');
const storefront = startAt({ link: 'storefront' });

/** A route without a case does not compile. Its tabs and sheets are named after it, with a dot. */
export const everyCase: Record<keyof Routes, Case> & Record<string, Case> = {
  ...resellerCases,
  ...merchantCases,
  Consent: onlyEmpty(startAt('firstStart')),
  SignIn: onlyEmpty(signIn),
  'SignIn.password': onlyEmpty(from(signIn, radio(t.signIn.byPassword))),
  SignUp: onlyEmpty(signUp),
  'SignUp.merchant': onlyEmpty(from(signUp, radio(t.account.roleHints.merchant))),
  StorefrontPage: storefront,
  'StorefrontPage.product': from(storefront, (page) =>
    page.getByRole('link', { name: NAMED.coat }).click(),
  ),
  TrackingPage: startAt({ link: 'tracking' }),
  InvitePage: startAt({ link: 'invite' }),
};
