import { regionByCode } from '@huoyuan/address/regions';
import type { Product } from '@huoyuan/contract/endpoints/catalogue';
import { formatYuan } from '@huoyuan/domain/money';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { type Glyph, Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { provinceName } from '../../addresses/province-name';
import { catalogueStrings } from '../strings';

export function Terms({ product }: { product: Product }): ReactNode {
  const t = useStrings(catalogueStrings);
  const language = useLanguage();
  const excluded = product.freeShipExcludedRegions.map((code) => {
    const province = regionByCode(code);
    return province ? provinceName(province, language) : code;
  });

  return (
    <Card title={t.terms}>
      {product.freeShipping ? (
        <Term icon={Truck} text={t.shipsFreeEverywhere} />
      ) : (
        <Term
          icon={Truck}
          text={t.shipsFreeExcept(excluded)}
          warning={t.remoteFee(formatYuan(product.remoteFee))}
        />
      )}
      {product.returnsAllowed ? (
        <Term icon={Undo2} text={t.returnable} />
      ) : (
        <Term icon={Undo2} warning={t.notReturnable} />
      )}
      <Term icon={Clock} text={t.dispatch(product.dispatchHours)} />
      <Term icon={EyeOff} text={t.confidential} />
    </Card>
  );
}

function Term({
  icon,
  text,
  warning,
}: {
  icon: Glyph;
  text?: string;
  warning?: string;
}): ReactNode {
  return (
    <Row align="flex-start">
      <Icon icon={icon} color={text ? 'muted' : 'amber'} />
      <Column gap="none" grow>
        {text !== undefined && <Text>{text}</Text>}
        {warning !== undefined && <Text color="amber">{warning}</Text>}
      </Column>
    </Row>
  );
}
