import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowSection } from '@/components/RowSection';
import { useToast } from '@/components/Toast';
import { colors } from '@/theme/colors';

import ffmpegLicences from '../../../assets/licences/ffmpeg.json';
import fontLicences from '../../../assets/licences/fonts.json';
import libraryLicences from '../../../assets/licences/libraries.json';
import { LegalLayout } from './LegalLayout';
import { LicenceRow } from './LicenceRow';

const FFMPEG_SOURCE_URL = 'https://ffmpeg.org/download.html';
const FFMPEG_KIT_SOURCE_URL = 'https://github.com/sk3llo/ffmpeg-kit/tree/android-apple-8.1.3';

function SourceLinkRow({ label, url }: { label: string; url: string }): ReactElement {
  const showToast = useToast();

  function openSource(): void {
    openURL(url).catch(() => showToast('Couldn’t open a browser. Type the address instead.', 'warning'));
  }

  return (
    <ListRow
      label={label}
      description={url.replace('https://', '')}
      trailing={<ExternalLink size={18} color={colors.secondary} />}
      onPress={openSource}
    />
  );
}

export function LicencesScreen(): ReactElement {
  return (
    <LegalLayout title="Open-source licences">
      <RowSection title="Video processing">
        <AppText variant="caption" className="py-4">
          Takemix uses FFmpeg and FFmpegKit under the GNU Lesser General Public License, version 3. They are
          copyright of their developers and come without warranty. They are linked dynamically, and you may
          replace them with your own builds. The FFmpegKit source names the codec libraries it includes and
          their licences.
        </AppText>
        {ffmpegLicences.map((entry) => (
          <LicenceRow key={entry.name} {...entry} />
        ))}
        <SourceLinkRow label="FFmpeg source code" url={FFMPEG_SOURCE_URL} />
        <SourceLinkRow label="FFmpegKit source code" url={FFMPEG_KIT_SOURCE_URL} />
      </RowSection>
      <RowSection title="Fonts">
        {fontLicences.map((entry) => (
          <LicenceRow key={entry.name} {...entry} />
        ))}
      </RowSection>
      <RowSection title="Libraries">
        {libraryLicences.map((entry) => (
          <LicenceRow key={entry.name} {...entry} />
        ))}
      </RowSection>
    </LegalLayout>
  );
}
