import { type AddressDraft, type DraftField, faultsOf } from '@huoyuan/contract/address-draft';
import { formatAddress } from '@huoyuan/domain/postal-address';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, space, TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { contactOf } from './contact-of';
import { NotUsed } from './not-used';
import { Question } from './question';
import { addressStrings } from './strings';
import { SuggestionChips } from './suggestion-chips';
import { isRegionLevel } from './suggestions';
import { useFaultText } from './use-fault-text';

interface DraftCardProps {
  draft: AddressDraft;
  onChange: (draft: AddressDraft) => void;
  /** Opens all of its fields. */
  onOpen: () => void;
  /** Whether something besides the address needs a look. */
  doubtful?: boolean;
  /** Quotes all of its text, in place of just the words that went nowhere. */
  showsSource?: boolean;
  /** More of what was read, under the address. */
  children?: ReactNode;
  /** More `Question`s, under those about the address. */
  questions?: ReactNode;
}

/** One recognised person in a list, with a question for each thing that is open. */
export function DraftCard(props: DraftCardProps): ReactNode {
  const { draft, onChange, onOpen, children, questions } = props;
  const t = useStrings(addressStrings);
  const textOf = useFaultText(draft);
  const faults = askedFields(faultsOf(draft.fields));
  const doubtful = props.doubtful || faults.length > 0;

  return (
    <Card
      role="group"
      aria-label={draft.fields.name || t.noName}
      outline={doubtful ? 'amber' : undefined}
      style={[styles.card, (doubtful || children !== undefined) && styles.endsInChips]}
    >
      <Touchable onPress={onOpen} style={styles.person}>
        <Row align="flex-start">
          <Text bold grow>
            {contactOf(draft.fields) || t.noName}
          </Text>
          {doubtful ? (
            <Icon icon={CircleAlert} size={19} color="amber" label={t.needsLook} />
          ) : (
            <Icon icon={CircleCheck} size={19} color="green" label={t.complete} />
          )}
        </Row>
        <Text variant="caption" color="muted">
          {formatAddress(draft.fields)}
        </Text>
        {props.showsSource ? (
          <Text variant="caption" style={styles.source}>
            {draft.source}
          </Text>
        ) : (
          <NotUsed parts={[draft.leftover, ...draft.ignored]} />
        )}
      </Touchable>
      {children}
      {faults.map((field) => (
        <Question key={field} text={textOf(field)}>
          <SuggestionChips field={field} draft={draft} onChange={onChange} onOther={onOpen} />
        </Question>
      ))}
      {questions}
    </Card>
  );
}

/** The regions are one question, asked at the first level that is open. */
function askedFields(faults: DraftField[]): DraftField[] {
  return faults.filter((field) => !isRegionLevel(field) || field === faults.find(isRegionLevel));
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  // Their tap areas reach past what is drawn.
  endsInChips: { paddingBottom: 6 },
  person: { minHeight: TOUCH, gap: 2 },
  source: {
    marginVertical: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.line,
  },
});
