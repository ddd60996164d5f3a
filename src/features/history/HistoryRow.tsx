import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import type { HistoryEntry } from '@/domain/exportHistory';
import type { Part } from '@/domain/model';
import { CombinationCode } from '@/features/common/CombinationCode';
import { formatTimeOfDay, formatVideoSettings } from '@/features/common/formatting';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';

import { describeResults, SAVE_STATUS_TEXTS } from './describeExport';
import { useCopyCode } from './useCopyCode';

interface HistoryRowProps {
  entry: HistoryEntry;
  parts: readonly Part[];
  /** Set for the first row of each day. */
  dayHeading: string | undefined;
  onOpenOptions: (exportId: string) => void;
}

export function HistoryRow({ entry, parts, dayHeading, onOpenOptions }: HistoryRowProps): ReactElement {
  const { record, combination, takes, isSourceRemoved } = entry;
  const copyCode = useCopyCode();
  const saveStatusText = SAVE_STATUS_TEXTS[record.saveStatus];

  return (
    <View className="px-gutter">
      {dayHeading === undefined ? (
        <Divider />
      ) : (
        <AppText variant="captionStrong" role="heading" className="pt-3 text-secondary">
          {dayHeading}
        </AppText>
      )}
      <View className="-mr-3 flex-row items-center">
        <Touchable
          accessibilityHint="Opens the options of this video"
          onPress={() => onOpenOptions(record.id)}
          className="flex-1 flex-row items-center gap-3 py-2"
        >
          <TakeThumbnail take={takes[0]} className="w-10 rounded-lg" />
          <View className="flex-1 gap-0.5">
            <CombinationCode code={combination.code} parts={parts} />
            <AppText variant="caption">
              {formatTimeOfDay(record.exportedAt)} · {formatVideoSettings(record)}
            </AppText>
            {record.isPosted && (
              <AppText variant="caption" className="text-success">
                {['Posted', ...describeResults(record)].join(' · ')}
              </AppText>
            )}
            {saveStatusText !== null && (
              <AppText variant="caption" className="text-warning">
                {saveStatusText}
              </AppText>
            )}
            {isSourceRemoved && <AppText variant="caption">Source removed</AppText>}
          </View>
        </Touchable>
        <IconButton
          icon={Copy}
          label={`Copy code ${combination.code}`}
          variant="subtle"
          onPress={() => copyCode(combination.code)}
        />
      </View>
    </View>
  );
}
