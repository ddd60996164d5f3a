import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import type { HistoryFilter } from '@/domain/historySearch';

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilterBar({ filter, onChange }: HistoryFilterBarProps): ReactElement {
  const setQuery = (query: string): void => onChange({ ...filter, query });
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-1">
      <TextField
        label="Search by code"
        isLabelHidden
        icon={Search}
        placeholder="Search code"
        value={filter.query}
        onChangeText={setQuery}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        className="flex-1"
        trailing={
          filter.query !== '' && (
            <IconButton
              icon={X}
              label="Clear search"
              variant="subtle"
              onPress={() => setQuery('')}
              className="-mr-3"
            />
          )
        }
      />
      <Chip
        label="Not posted"
        isSelected={filter.isUnpostedOnly}
        onPress={() => onChange({ ...filter, isUnpostedOnly: !filter.isUnpostedOnly })}
      />
    </View>
  );
}
