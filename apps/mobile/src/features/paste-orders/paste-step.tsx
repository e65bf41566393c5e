import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { PasteField } from '../addresses/paste-field';
import { addressStrings } from '../addresses/strings';
import { type Paste, useRecognise } from '../addresses/use-recognise';
import { pasteStrings } from './strings';

interface PasteStepProps {
  paste: Paste;
  action: ReactNode;
  above: ReactNode;
  below: ReactNode;
}

/** The box that the chat goes into. */
export function PasteStep({ paste, action, above, below }: PasteStepProps): ReactNode {
  const t = useStrings(pasteStrings);
  const words = useStrings(addressStrings);
  const recognise = useRecognise(paste);
  return (
    <Screen
      title={t.title}
      action={action}
      footer={<Button label={words.recognise} icon={ScanText} onPress={recognise.run} />}
    >
      {above}
      <Card>
        <PasteField
          paste={paste}
          label={t.messages}
          placeholder={t.placeholder}
          warning={recognise.warning}
          inputStyle={styles.box}
        />
      </Card>
      {below}
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { height: 240 } });
