import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { colors, radius, space } from '../../ui/theme';
import { OtherLanguageButton } from './language-setting';
import { SignInForm } from './sign-in-form';
import { signInStrings } from './strings';

export function SignInScreen(): ReactNode {
  const t = useStrings(signInStrings);

  return (
    <Screen title={t.signIn} action={<OtherLanguageButton />}>
      <Column align="center" gap="xs" style={styles.brand}>
        <View style={styles.mark}>
          <Icon icon={PackageOpen} size={34} color="white" />
        </View>
        <Text variant="display">{t.name}</Text>
        <Text color="muted" center>
          {t.motto}
        </Text>
      </Column>
      <SignInForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingVertical: space.lg },
  mark: {
    marginBottom: space.xs,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.red,
  },
});
