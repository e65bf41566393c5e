import { listProvinces, type Region, REMOTE_PROVINCE_CODES } from '@huoyuan/address/regions';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Chip, Chips } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { provinceName } from '../../addresses/province-name';
import { editorStrings } from './strings';

interface ExcludedRegionsProps {
  codes: string[];
  onChange: (codes: string[]) => void;
}

/** The provinces without free shipping: a row that names them, and a sheet to choose them. */
export function ExcludedRegions({ codes, onChange }: ExcludedRegionsProps): ReactNode {
  const t = useStrings(editorStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  const provinces = listProvinces();
  const nameOf = (region: Region): string => provinceName(region, language);
  const excluded = provinces.filter(({ code }) => codes.includes(code));
  const toggle = (code: string): void =>
    onChange(codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code]);

  return (
    <>
      <ListRow
        title={t.excludedRegions}
        subtitle={common.list(excluded.map(nameOf)) || t.freeEverywhere}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t.excludedRegions}
        onClose={close}
        footer={<Button label={common.done} onPress={close} />}
      >
        <Text color="muted">{t.excludedHint}</Text>
        <Row wrap>
          <Button
            small
            variant="soft"
            label={t.usualRemote}
            onPress={() => onChange([...REMOTE_PROVINCE_CODES])}
          />
          <Button small variant="neutral" label={t.none} onPress={() => onChange([])} />
        </Row>
        <Chips label={t.excludedRegions}>
          {provinces.map((province) => (
            <Chip
              key={province.code}
              toggle
              label={nameOf(province)}
              selected={excluded.includes(province)}
              onPress={() => toggle(province.code)}
            />
          ))}
        </Chips>
      </Sheet>
    </>
  );
}
