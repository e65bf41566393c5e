export interface MonitoringPort {
  /** Call once the privacy notice is accepted. Nothing is collected or queued before it. */
  start(): void;
  /** The only thing that a report says of the user. May be called before `start`. */
  setUser(userId: string | null): void;
  report(error: unknown): void;
}
