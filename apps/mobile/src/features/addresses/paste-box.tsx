import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PasteField } from './paste-field';
import { addressStrings } from './strings';
import { type Paste, useRecognise } from './use-recognise';

export function PasteBox({ paste, multiple }: { paste: Paste; multiple: boolean }): ReactNode {
  const t = useStrings(addressStrings);
  const recognise = useRecognise(paste);
  return (
    <Card style={styles.card}>
      <PasteField
        paste={paste}
        label={t.pasteLabel}
        placeholder={multiple ? t.pasteMany : t.pasteOne}
        warning={recognise.warning}
        inputStyle={styles.box}
      />
      <Row justify="space-between">
        {paste.text ? (
          <Button label={t.clear} variant="text" small onPress={() => paste.setText('')} />
        ) : (
          <Text variant="caption" color="muted">
            {t.clipboardHint}
          </Text>
        )}
        <Button label={t.recognise} icon={ScanText} variant="soft" small onPress={recognise.run} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 4 },
  box: { minHeight: 84, maxHeight: 126 },
});
