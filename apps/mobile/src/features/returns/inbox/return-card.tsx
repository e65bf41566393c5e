import type { ReturnRequest } from '@huoyuan/contract/endpoints/returns';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { formatTracking } from '../../logistics/format-tracking';
import { ReturnSummary } from '../return-summary';
import { StepButtons } from '../steps/step-buttons';
import { returnsStrings } from '../strings';

export function ReturnCard({ request }: { request: ReturnRequest }): ReactNode {
  const t = useStrings(returnsStrings);
  const language = useLanguage();
  const { navigate } = useNavigation();
  const { id: returnId, number, recipient, reason, photoCount } = request;
  const grounds = [photoCount > 0 && t.photoCount(photoCount), reason].filter(Boolean).join(' · ');
  const parcel = request.exchangeParcel ?? request.returnParcel;

  return (
    <Card role="group" aria-label={number}>
      <Touchable onPress={() => navigate('Return', { returnId })}>
        <ReturnSummary brief request={request}>
          <Column gap="none">
            {grounds !== '' && <Text numberOfLines={2}>{grounds}</Text>}
            <Text variant="caption" color="muted">
              {recipient.name} · {number}
            </Text>
            {parcel && (
              <Text variant="caption" color="muted">
                {formatTracking(parcel, language)}
              </Text>
            )}
          </Column>
        </ReturnSummary>
      </Touchable>
      <StepButtons small request={request} />
    </Card>
  );
}
