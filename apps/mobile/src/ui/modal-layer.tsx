import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { colors } from './theme';

interface ModalLayerProps {
  label: string;
  /** Android's back, or a keyboard's Escape. */
  onRequestClose: () => void;
  visible?: boolean;
  /** It has faded out after `visible` turned false. Android never tells. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Dims the whole screen, the system's bars included, under a sheet or a question. */
export function ModalLayer({ label, children, ...modal }: ModalLayerProps): ReactNode {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      {...modal}
    >
      <View style={styles.scrim}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } });
