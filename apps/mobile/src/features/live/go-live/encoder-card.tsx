import { type Encoder, LONG_KEYFRAME_SECONDS } from '@huoyuan/contract/endpoints/live';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { sharingStrings } from '../../sharing/strings';
import { useCopy, usePlainCopy } from '../../sharing/use-copy';
import { goLiveStrings } from './strings';

const stateTones = { absent: 'neutral', connected: 'amber', streaming: 'green' } as const;

/** A player joins three segments from the end, while on average half of the next is being made. */
const INTERVALS_OF_DELAY = 3.5;

export function EncoderCard({ encoder }: { encoder: Encoder }): ReactNode {
  const t = useStrings(goLiveStrings);
  const copy = useCopy();
  const { state, fault, serverUrl, streamKey } = encoder;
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
      <Credential label={t.server} value={serverUrl} />
      <Credential label={t.streamKey} value={streamKey} />
      <Button
        small
        variant="neutral"
        label={t.copyBoth}
        onPress={() => copy([t.server, serverUrl, t.streamKey, streamKey].join('\n'))}
      />
      <Text variant="caption" color="muted">
        {t.encoderHint}
      </Text>
    </Card>
  );
}

function Credential({ label, value }: { label: string; value: string }): ReactNode {
  const t = useStrings(sharingStrings);
  const copy = usePlainCopy();

  return (
    <Row>
      <Column gap="none" grow>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text selectable variant="caption">
          {value}
        </Text>
      </Column>
      <Button
        small
        variant="neutral"
        label={t.copy}
        accessibilityLabel={`${t.copy} ${label}`}
        onPress={() => copy(value)}
      />
    </Row>
  );
}
