import type { DraftFields } from '@huoyuan/contract/address-draft';
import type { Orderable } from '@huoyuan/contract/order-draft';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { formatDateTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Chip, Chips } from '../../ui/chip';
import { contactOf } from '../addresses/contact-of';
import { DraftCard } from '../addresses/draft-card';
import { Question } from '../addresses/question';
import { withFields } from '../addresses/suggestions';
import { ItemQuestion } from './item-question';
import type { OrderRow } from './order-list-store';
import { OrderedGoods } from './ordered-goods';
import type { Repeat, Review } from './review';
import type { Shelf } from './shelf';
import { pasteStrings } from './strings';
import type { Corrections } from './use-review';

interface ReviewCardProps {
  review: Review;
  shelf: Shelf;
  /** The product that the screen already names. */
  chosen: Orderable | undefined;
  corrections: Corrections;
  onOpen: (part: 'recipient' | 'goods') => void;
}

function withoutStatus(rows: OrderRow[]): OrderRow[] {
  return rows.map((row) => ({ ...row, sheet: row.sheet && { ...row.sheet, status: undefined } }));
}

export function ReviewCard({
  review,
  shelf,
  chosen,
  corrections,
  onOpen,
}: ReviewCardProps): ReactNode {
  const t = useStrings(pasteStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { row, itemDoubts, isNoteTooLong, repeat } = review;
  const { items, note, recipient, sheet } = row;
  const above = recipient.fields.phone ? undefined : sheet?.above;
  // Words that went nowhere are often a wish, such as "no price tag".
  const wish =
    itemDoubts.some(Boolean) || note.includes(recipient.leftover) ? '' : recipient.leftover;
  const openGoods = (): void => onOpen('goods');
  const setFields = (fields: DraftFields): void =>
    corrections.put([{ ...row, recipient: withFields(recipient, fields) }]);

  function describe(earlier: Repeat): string {
    if (earlier === 'list') return t.repeatInList;
    if (earlier === 'cart') return t.repeatInCart;
    return t.repeatOrdered(formatDateTime(earlier.orderedAt, language));
  }

  const removeChip = <Chip label={common.remove} onPress={() => corrections.remove([row])} />;
  const questions = (
    <>
      {sheet?.status && (
        <Question text={t.sheetSays(sheet.status)}>
          <Chips>
            {removeChip}
            <Chip
              label={t.orderAnyway}
              onPress={() => corrections.answer(review, 'status', withoutStatus)}
            />
          </Chips>
        </Question>
      )}
      {items.map((item, position) => {
        const doubt = itemDoubts[position];
        return (
          doubt && (
            <ItemQuestion
              key={`${row.id}/${position}`}
              {...{ item, position, doubt, shelf }}
              source={recipient.source}
              onAnswer={(answer) => corrections.answer(review, position, answer)}
              onOpenGoods={openGoods}
            />
          )
        );
      })}
      {isNoteTooLong && (
        <Question text={t.noteTooLong}>
          <Chips>
            <Chip label={t.change} onPress={openGoods} />
          </Chips>
        </Question>
      )}
      {repeat && (
        <Question text={describe(repeat)}>
          <Chips>
            {removeChip}
            <Chip
              label={t.orderAgain}
              onPress={() => corrections.put([{ ...row, isMeantAgain: true }])}
            />
          </Chips>
        </Question>
      )}
    </>
  );

  return (
    <DraftCard
      draft={{ ...recipient, leftover: '' }}
      doubtful={!review.order}
      // She can answer a question about the goods only from the customer's own words.
      showsSource={itemDoubts.some(Boolean)}
      questions={questions}
      onChange={({ fields }) => setFields(fields)}
      onOpen={() => onOpen('recipient')}
    >
      {above && (
        <Chips>
          <Chip
            icon={ArrowUp}
            label={t.sameAsAbove(contactOf(above))}
            onPress={() => setFields(above)}
          />
        </Chips>
      )}
      {items.map((item, position) => (
        <OrderedGoods
          key={position}
          {...{ item, shelf, chosen }}
          note={position === items.length - 1 ? note : ''}
          onPress={openGoods}
        />
      ))}
      {wish !== '' && (
        <Chips>
          <Chip
            icon={Plus}
            label={t.addToNote(wish)}
            onPress={() => corrections.put([{ ...row, note: `${note} ${wish}`.trim() }])}
          />
        </Chips>
      )}
    </DraftCard>
  );
}
