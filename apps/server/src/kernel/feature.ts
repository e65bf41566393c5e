export interface Feature {
  handlers: object;
}
