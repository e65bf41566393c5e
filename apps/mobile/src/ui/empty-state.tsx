import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { Button } from './button';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { colors, radius, space } from './theme';
import type { Press } from './touchable';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; onPress: Press };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} size={32} color="muted" />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text color="muted" center>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} variant="soft" style={styles.action} />}
    </View>
  );
}

/** In place of content that could not be loaded. */
export function ErrorState({ message, onRetry }: { message: string; onRetry: Press }): ReactNode {
  const common = useStrings(commonStrings);
  return (
    <View role="alert" style={styles.error}>
      <EmptyState
        icon={CloudAlert}
        title={message}
        action={{ label: common.retry, onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: 48,
  },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fillStrong,
  },
  action: { marginTop: space.md },
});
