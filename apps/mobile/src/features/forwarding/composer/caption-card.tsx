import { MAX_CAPTION_LENGTH } from '@huoyuan/contract/endpoints/forwarding';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { MAX_FONT_SCALE, Text } from '../../../ui/text';
import { bareInput } from '../../../ui/text-field';
import { TOUCH, typography } from '../../../ui/theme';
import { forwardingStrings } from '../strings';
import type { Caption } from './use-caption';

export function CaptionCard({ caption }: { caption: Caption }): ReactNode {
  const t = useStrings(forwardingStrings);
  const [focused, setFocused] = useState(false);
  const atRest = caption.warning ? 'amber' : undefined;

  return (
    <Card outline={focused ? 'text' : atRest} style={styles.card}>
      <Row justify="space-between">
        <Text aria-hidden variant="caption" color="muted">
          {t.caption}
        </Text>
        {caption.isEdited ? (
          <Button
            small
            variant="text"
            label={t.resetCaption}
            onPress={caption.reset}
            style={styles.reset}
          />
        ) : (
          <Text variant="micro" color="muted">
            {t.captionHint}
          </Text>
        )}
      </Row>
      <View>
        {/* An unseen copy gives the field the height of its text, on every platform. */}
        <Text aria-hidden style={styles.copy}>{`${caption.text} `}</Text>
        <TextInput
          aria-label={t.caption}
          multiline
          maxLength={MAX_CAPTION_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={caption.text}
          onChangeText={caption.edit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  reset: { marginVertical: (typography.caption.lineHeight - TOUCH) / 2 },
  copy: { minHeight: TOUCH, opacity: 0 },
  input: { ...bareInput, ...typography.body, textAlignVertical: 'top' },
});
