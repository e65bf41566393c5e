import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { Button } from './button';
import { Row } from './layout';
import { ModalLayer } from './modal-layer';
import { Text } from './text';
import { colors, radius, space } from './theme';

export interface Question {
  title: string;
  message?: string;
  /** Names the act: "Cancel order", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmDialogProps extends Question {
  onAnswer: (confirmed: boolean) => void;
}

/**
 * It gives its answer once it has left the screen. Whatever iOS presents before that, such as the
 * share sheet, stands on the dialog and is dismissed with it.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const common = useStrings(commonStrings);
  const [answer, setAnswer] = useState<boolean>();

  function choose(confirmed: boolean): void {
    if (Platform.OS === 'android') onAnswer(confirmed);
    else setAnswer((first) => first ?? confirmed);
  }

  function giveAnswer(): void {
    // The next question that waits is shown in this same dialog.
    setAnswer(undefined);
    onAnswer(answer ?? false);
  }

  const decline = (): void => choose(false);
  return (
    <ModalLayer
      label={title}
      visible={answer === undefined}
      onRequestClose={decline}
      onDismiss={giveAnswer}
    >
      <View style={styles.place}>
        <View style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          <Row wrap style={styles.answers}>
            <Button grow variant="neutral" label={cancelLabel ?? common.cancel} onPress={decline} />
            <Button grow label={confirmLabel} onPress={() => choose(true)} />
          </Row>
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: space.sm,
    padding: space.lg + space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  answers: { marginTop: space.md },
});
