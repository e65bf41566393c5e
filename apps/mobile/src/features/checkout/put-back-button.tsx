import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { cartStrings } from '../cart/strings';
import { payStrings } from './strings';

interface PutBackButtonProps {
  checkoutId: string;
  /** On a card of a list. */
  small?: boolean;
}

/** Restores a cancelled checkout's goods and recipients, and opens the Cart. */
export function PutBackButton({ checkoutId, small }: PutBackButtonProps): ReactNode {
  const t = useStrings(payStrings);
  const { refusals } = useStrings(cartStrings);
  const { navigate } = useNavigation();
  const putBack = useAction('putBackInCart', {
    refusals: { ...refusals, ...t.putBackRefusals },
    onDone: () => navigate('Cart'),
  });
  return (
    <Button
      small={small}
      variant={small ? 'soft' : 'primary'}
      label={t.putBack}
      busy={putBack.busy}
      onPress={() => putBack.run({ checkoutId })}
    />
  );
}
