import type { ReturnableLine } from '@huoyuan/contract/endpoints/returns';
import type { ReturnKind } from '@huoyuan/domain/returns';
import type { ReturnForm } from './use-return-form';

export interface LineProps {
  form: ReturnForm;
  /** The chosen one. */
  line: ReturnableLine;
}

/** An exchange with one variant on offer leaves nothing to choose. */
export function presetVariant(
  kind: ReturnKind | undefined,
  { variants }: ReturnableLine,
): string | undefined {
  return kind === 'exchange' && variants.length === 1 ? variants[0]?.id : undefined;
}
