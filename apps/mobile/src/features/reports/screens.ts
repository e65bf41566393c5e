import { EarningsScreen } from './earnings-screen';
import { StatementScreen } from './statement-screen';

export const reportsScreens = {
  Earnings: EarningsScreen,
  Statement: StatementScreen,
};
