import { type Encoder, LONG_KEYFRAME_SECONDS } from '@huoyuan/contract/endpoints/live';
import type { ReactNode } from 'react';
import { usePorts } from '../../../data/ports';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { useToast } from '../../../ui/overlays';
import { Text } from '../../../ui/text';
import { goLiveStrings } from './strings';

const stateTones = { absent: 'neutral', connected: 'amber', streaming: 'green' } as const;

/** A player joins three segments from the end, while on average half of the next is being made. */
const INTERVALS_OF_DELAY = 3.5;

export function EncoderCard({ encoder }: { encoder: Encoder }): ReactNode {
  const t = useStrings(goLiveStrings);
  const { state, fault } = encoder;
  const interval = encoder.keyframeSeconds ?? 0;

  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" bold>
          {t.encoder}
        </Text>
        <Badge tone={stateTones[state]} label={t.encoderStates[state]} />
      </Row>
      {fault && (
        <Banner
          tone="red"
          message={
            fault.kind === 'unsupportedCodec' ? t.unsupportedCodec(fault.codec) : t[fault.kind]
          }
        />
      )}
      {interval > LONG_KEYFRAME_SECONDS && (
        <Banner message={t.longKeyframes(interval, Math.round(interval * INTERVALS_OF_DELAY))} />
      )}
      <Credential label={t.server} value={encoder.serverUrl} />
      <Credential label={t.streamKey} value={encoder.streamKey} />
      <Text variant="caption" color="muted">
        {t.encoderHint}
      </Text>
    </Card>
  );
}

function Credential({ label, value }: { label: string; value: string }): ReactNode {
  const t = useStrings(goLiveStrings);
  const { clipboard } = usePorts();
  const toast = useToast();

  async function copy(): Promise<void> {
    await clipboard.write(value);
    toast(t.copied);
  }

  return (
    <Row>
      <Column gap="none" grow>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </Column>
      <Button
        small
        variant="neutral"
        label={t.copy}
        accessibilityLabel={`${t.copy} ${label}`}
        onPress={copy}
      />
    </Row>
  );
}
