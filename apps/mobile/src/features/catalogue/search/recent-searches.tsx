import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { usePersisted } from '../../../data/use-persisted';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Chip, Chips } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { useToast } from '../../../ui/overlays';
import { catalogueStrings } from '../strings';

const MAX_RECENT = 12;
const keywordsSchema = z.array(z.string());

interface Recent {
  /** Latest first. */
  keywords: string[];
  remember: (keyword: string) => void;
  replace: (keywords: string[]) => void;
}

export function useRecentSearches(): Recent {
  const [keywords = [], replace] = usePersisted('recentSearches', keywordsSchema);
  return {
    keywords,
    replace,
    remember(keyword) {
      if (keyword !== '') replace([...new Set([keyword, ...keywords])].slice(0, MAX_RECENT));
    },
  };
}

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
