import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhone } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, radius } from '../../ui/theme';
import { accountStrings } from './strings';
import { useAccount } from './use-account';

export function ProfileCard(): ReactNode {
  const t = useStrings(accountStrings);
  const { displayName, login, merchant } = useAccount();
  const name = merchant?.shopName ?? displayName;
  const [initial] = name;

  return (
    <Card>
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          <Text variant="title" color="redDeep">
            {initial}
          </Text>
        </View>
        <Column grow gap="none">
          <Text variant="title">{name}</Text>
          <Text variant="caption" color="muted">
            {merchant ? t.roles.merchant : t.roles.reseller} · {formatPhone(login)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.redSoft,
  },
});
