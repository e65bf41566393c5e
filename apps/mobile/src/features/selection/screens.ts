import { SelectionScreen } from './selection-screen';

export const selectionScreens = { Selection: SelectionScreen };
