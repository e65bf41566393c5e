import type { ReactNode } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useStrings } from '../i18n/strings';
import { Card } from './card';
import { Column, Row } from './layout';
import { kitStrings } from './strings';
import { colors, radius } from './theme';

interface BoneProps {
  width?: DimensionValue;
  height?: DimensionValue;
}

/** One grey block, where a line of text or a picture will be. */
export function Bone({ width = '100%', height = 14 }: BoneProps): ReactNode {
  return <View style={[styles.bone, { width, height }]} />;
}

interface SkeletonProps {
  /** How many of the usual cards to draw, when no bones of its own are given. */
  rows?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The shape of what is loading. */
export function Skeleton({ rows = 4, style, children }: SkeletonProps): ReactNode {
  const t = useStrings(kitStrings);
  return (
    <View accessible role="progressbar" aria-label={t.loading} style={[styles.skeleton, style]}>
      {children ??
        Array.from({ length: rows }, (_, row) => (
          <Card key={row}>
            <Row gap="md">
              <Bone width={60} height={60} />
              <Column grow>
                <Bone width="80%" />
                <Bone width="45%" />
              </Column>
            </Row>
          </Card>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10, overflow: 'hidden' },
  bone: { borderRadius: radius.sm, backgroundColor: colors.fillStrong },
});
