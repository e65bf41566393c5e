/** For each action in a table of obstacles: "allowed", or the obstacle that is in its way. */
export type Verdicts<Obstacles extends Record<string, readonly string[]>> = {
  [Action in keyof Obstacles]: 'allowed' | Obstacles[Action][number];
};
