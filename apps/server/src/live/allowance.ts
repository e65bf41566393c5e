/**
 * A rate limit on one connection, for things too frequent to count in the database. The function
 * returned spends an amount, and tells whether the period's total is still within `max`.
 */
export function createAllowance(max: number, periodMs: number): (amount?: number) => boolean {
  let periodEndsAt = 0;
  let spent = 0;
  return (amount = 1) => {
    const now = performance.now();
    if (now >= periodEndsAt) {
      periodEndsAt = now + periodMs;
      spent = 0;
    }
    spent += amount;
    return spent <= max;
  };
}
