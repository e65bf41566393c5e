import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useExchangePrintout } from '../../returns/steps/use-return-actions';
import { usePickSheet } from '../../sheets/use-pick-sheet';
import type { BulkParcels } from '../routes';
import { usePrintout } from '../use-order-actions';
import { bulkStrings } from './strings';
import { type Preview, usePreview } from './use-preview';

interface SourceStepProps {
  parcels: BulkParcels;
  pasted: string;
  onPaste: (text: string) => void;
  onPreview: (preview: Preview) => void;
}

export function SourceStep({ parcels, pasted, onPaste, onPreview }: SourceStepProps): ReactNode {
  const t = useStrings(bulkStrings);
  const pickSheet = usePickSheet();
  const orders = usePrintout('exportOrders');
  const exchanges = useExchangePrintout('exportExchanges');
  const sheet = { orders, exchanges }[parcels];
  const preview = usePreview(onPreview);
  const [fileError, setFileError] = useState<string>();
  const error = fileError ?? preview.error;
  const hasPaste = pasted.trim() !== '';

  async function previewFile(): Promise<void> {
    const { source, error } = await pickSheet();
    setFileError(error);
    if (source) await preview.run({ source });
  }

  async function previewPaste(): Promise<void> {
    setFileError(undefined);
    await preview.run({ source: { pasted } });
  }

  return (
    <Screen
      title={t.title}
      error={error}
      footer={
        <Row>
          <Button
            grow
            variant={hasPaste ? 'soft' : 'primary'}
            icon={hasPaste ? undefined : FileUp}
            label={t.chooseFile}
            busy={preview.busy && !hasPaste}
            onPress={previewFile}
          />
          {hasPaste && <Button grow label={t.preview} busy={preview.busy} onPress={previewPaste} />}
        </Row>
      }
    >
      <Card title={t.export[parcels].title}>
        <Text variant="caption" color="muted">
          {t.export[parcels].hint}
        </Text>
        <Button
          variant="soft"
          icon={FileDown}
          label={t.export[parcels].label}
          busy={sheet.busy}
          onPress={() => sheet.run({})}
        />
      </Card>
      <Card title={t.importTitle}>
        <Text variant="caption" color="muted">
          {t.importHint}
        </Text>
        <TextField
          label={t.paste}
          placeholder={t.pasteExample}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          onChangeText={onPaste}
          inputStyle={styles.paste}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ paste: { height: 140 } });
