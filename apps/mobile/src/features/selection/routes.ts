export interface SelectionRoutes {
  Selection: undefined;
}
