export interface KernelTables {
  requestKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    /** Null once it has expired. */
    reply: unknown;
    createdAt: Date;
  };
  rateLimits: {
    key: string;
    used: number;
    windowEndsAt: Date;
  };
}
