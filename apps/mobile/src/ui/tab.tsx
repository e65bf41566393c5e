import type { ReactNode } from 'react';
import { labelWithCount } from './badge';
import { Touchable, type TouchableProps } from './touchable';

/** What the bottom bar and the top strip both take. `Extra` is what each tab needs besides. */
export interface TabListProps<Key, Extra = unknown> {
  tabs: readonly ({ key: Key; label: string; badge?: number } & Extra)[];
  value: Key;
  onChange: (key: NoInfer<Key>) => void;
}

interface TabProps extends TouchableProps {
  label: string;
  badge: number;
  selected: boolean;
}

/** A tab as screen readers meet it. Its children draw it. */
export function Tab({ label, badge, selected, ...rest }: TabProps): ReactNode {
  return (
    <Touchable
      {...rest}
      role="tab"
      aria-label={labelWithCount(label, badge)}
      aria-selected={selected}
    />
  );
}
