export interface ReportsRoutes {
  Earnings: undefined;
  Statement: undefined;
}
