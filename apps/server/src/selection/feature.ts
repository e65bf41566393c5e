import type { Feature } from '../kernel/feature';
import { addToSelection } from './add-to-selection';
import { getSelection } from './get-selection';
import { removeFromSelection } from './remove-from-selection';
import { updateSelection } from './update-selection';

export const selection = {
  handlers: { getSelection, addToSelection, updateSelection, removeFromSelection },
} satisfies Feature;
