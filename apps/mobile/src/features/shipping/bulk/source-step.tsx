import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { usePickSheet } from '../../sheets/use-pick-sheet';
import { usePrintout } from '../use-order-actions';
import { bulkStrings } from './strings';
import { type Preview, usePreview } from './use-preview';

interface SourceStepProps {
  pasted: string;
  onPaste: (text: string) => void;
  onPreview: (preview: Preview) => void;
}

export function SourceStep({ pasted, onPaste, onPreview }: SourceStepProps): ReactNode {
  const t = useStrings(bulkStrings);
  const pickSheet = usePickSheet();
  const sheet = usePrintout('exportOrders');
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
      footer={
        <>
          {error ? <Banner tone="red" message={error} /> : null}
          <Row>
            <Button
              grow
              variant={hasPaste ? 'soft' : 'primary'}
              icon={hasPaste ? undefined : FileUp}
              label={t.chooseFile}
              busy={preview.busy && !hasPaste}
              onPress={previewFile}
            />
            {hasPaste && (
              <Button grow label={t.preview} busy={preview.busy} onPress={previewPaste} />
            )}
          </Row>
        </>
      }
    >
      <Card title={t.exportTitle}>
        <Text variant="caption" color="muted">
          {t.exportHint}
        </Text>
        <Button
          variant="soft"
          icon={FileDown}
          label={t.exportOrders}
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
