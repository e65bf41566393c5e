import type { CartLine } from '@huoyuan/domain/cart';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useIsFocused } from '../../navigation/focus';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import type { Press } from '../../ui/touchable';
import { useCartActions } from './use-cart-actions';

interface EditSheetProps {
  title: string;
  lines: CartLine[];
  change: { busy: boolean; error: string | undefined };
  /** Left out while there is nothing that could be saved. */
  onSave: Press | undefined;
  unsaved?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function EditSheet({
  title,
  lines,
  change,
  onSave,
  unsaved,
  onClose,
  children,
}: EditSheetProps): ReactNode {
  const common = useStrings(commonStrings);
  const focused = useIsFocused();
  const actions = useCartActions();

  function remove(): void {
    onClose();
    void actions.remove(lines);
  }

  return (
    <Sheet
      title={title}
      visible={focused}
      unsaved={unsaved}
      onClose={onClose}
      error={change.error}
      footer={
        <Row>
          <Button grow variant="soft" label={common.remove} onPress={remove} />
          <Button
            grow
            label={common.save}
            disabled={!onSave}
            busy={change.busy}
            onPress={() => onSave?.()}
          />
        </Row>
      }
    >
      {children}
    </Sheet>
  );
}
