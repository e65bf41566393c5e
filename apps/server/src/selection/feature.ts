import type { Feature } from '../kernel/feature';
import { addToSelection } from './add-to-selection';
import { removeFromSelection, updateSelection } from './change-selection';
import { getSelection } from './get-selection';

export const selection = {
  handlers: { getSelection, addToSelection, updateSelection, removeFromSelection },
} satisfies Feature;
