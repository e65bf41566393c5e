import { formatYuan } from '@huoyuan/domain/money';
import Users from 'lucide-react-native/icons/users';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { type FieldError, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/icon-button';
import { NumberField } from '../../../ui/number-field';
import { Text } from '../../../ui/text';
import { colors, radius, space, TOUCH } from '../../../ui/theme';
import type { ProductForm } from './product-form';
import { editorStrings } from './strings';
import type { Reveal } from './use-reveal';

/** Two rows, so that a marked one is seen among its neighbours. */
const ROOM_ABOVE = 120;

interface Cells extends Partial<Record<'variant' | 'price' | 'stock' | 'group', ReactNode>> {
  /** Puts the variant above the other cells, as a narrow phone always does. */
  stacked?: boolean;
}

/** The four columns that the table's heading and rows share. */
export function SkuColumns({ variant, price, stock, group, stacked }: Cells): ReactNode {
  return (
    <View style={styles.columns}>
      <View style={[styles.variant, stacked && styles.above]}>{variant}</View>
      <View style={styles.cells}>
        <View style={styles.price}>{price}</View>
        <View style={styles.stock}>{stock}</View>
        <View style={styles.group}>{group}</View>
      </View>
    </View>
  );
}

/** The server's refusals are set with a message and no type. The schema's get our own words. */
function errorText(error: FieldError | undefined, invalid: string): string | undefined {
  return error && (error.type ? invalid : error.message);
}

interface SkuRowProps {
  form: ProductForm;
  row: number;
  name: string;
  stacked: boolean;
  reveal: Reveal;
  onGroupOffer: () => void;
}

export function SkuRow({
  form: { control },
  row,
  name,
  stacked,
  reveal,
  onGroupOffer,
}: SkuRowProps): ReactNode {
  const t = useStrings(editorStrings);
  const common = useStrings(commonStrings);
  const price = useController({ control, name: `skus.${row}.price` });
  const stock = useController({ control, name: `skus.${row}.stock` });
  const offer = useWatch({ control, name: `skus.${row}.groupOffer` });
  const error =
    errorText(price.fieldState.error, common.priceInvalid) ??
    errorText(stock.fieldState.error, t.stockInvalid);

  const view = useRef<ComponentRef<typeof View>>(null);

  /** The form focuses a cell that is wrong, and then the words below it must show too. */
  const focusing = (input: { focus: () => void }): { focus: () => void } => ({
    focus() {
      input.focus();
      reveal(view.current, ROOM_ABOVE);
    },
  });

  const cell = (
    { field, fieldState }: typeof price | typeof stock,
    unit: 'yuan' | 'count',
    column: string,
  ): ReactNode => (
    <NumberField
      hideLabel
      selectTextOnFocus
      ref={(input) => field.ref(input && focusing(input))}
      unit={unit}
      label={t.cell(column, name)}
      aria-invalid={fieldState.invalid}
      value={field.value ?? null}
      onChange={field.onChange}
    />
  );

  return (
    <View
      ref={view}
      role="group"
      aria-label={name}
      style={[styles.row, Boolean(error) && styles.marked]}
    >
      <SkuColumns
        stacked={stacked}
        variant={<Text variant="caption">{name}</Text>}
        price={cell(price, 'yuan', t.price)}
        stock={cell(stock, 'count', t.stock)}
        group={
          <IconButton
            icon={Users}
            variant={offer ? 'done' : 'muted'}
            label={t.cell(t.groupBuy, name)}
            onPress={onGroupOffer}
          />
        }
      />
      {offer && (
        <Text variant="caption" color="green">
          {t.groupOffer(formatYuan(offer.price), offer.size, offer.hours)}
        </Text>
      )}
      {error ? (
        <Text role="alert" variant="caption" color="redDeep">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  variant: { flexGrow: 2, flexBasis: 64, minWidth: 0 },
  above: { flexBasis: '100%' },
  // Room for a stock of seven digits.
  cells: { flexGrow: 1, flexBasis: 240, flexDirection: 'row', alignItems: 'center', gap: 6 },
  price: { flex: 11 },
  stock: { flex: 10 },
  group: { width: TOUCH, alignItems: 'center', marginHorizontal: -space.xs },
  row: {
    gap: 2,
    marginHorizontal: -6,
    marginVertical: -space.xs,
    paddingHorizontal: 5,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  marked: { borderColor: colors.red, marginVertical: 0 },
});
