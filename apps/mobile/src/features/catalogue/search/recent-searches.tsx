import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Chip, Chips } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { useToast } from '../../../ui/overlays';
import { catalogueStrings } from '../strings';
import type { Recent } from './use-recent-searches';

interface RecentSearchesProps {
  recent: Recent;
  onPick: (keyword: string) => void;
}

export function RecentSearches({ recent, onPick }: RecentSearchesProps): ReactNode {
  const t = useStrings(catalogueStrings);
  const toast = useToast();
  const { keywords, replace } = recent;
  if (keywords.length === 0) return null;

  function clear(): void {
    replace([]);
    toast(t.recentCleared, { undo: () => replace(keywords) });
  }

  return (
    <Card title={t.recent}>
      <Chips label={t.recent}>
        {keywords.map((keyword) => (
          <Chip key={keyword} label={keyword} onPress={() => onPick(keyword)} />
        ))}
      </Chips>
      <IconButton
        icon={Trash}
        variant="muted"
        label={t.clearRecent}
        onPress={clear}
        style={styles.clear}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ clear: { position: 'absolute', top: 0, right: 0 } });
