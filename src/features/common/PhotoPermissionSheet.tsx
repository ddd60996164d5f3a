import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/Sheet';

import { useOpenSystemSettings } from './useOpenSystemSettings';

const TITLE = 'Photo access is off';
const BODY =
  'Takemix uses your photo library to add takes and save finished videos.\nNothing leaves your phone.';

interface PhotoPermissionSheetProps {
  /** Adds a button that opens the picker, which works without the permission. */
  onChooseVideos?: () => void;
  /** Also called before either button acts. */
  onClose: () => void;
}

export function PhotoPermissionSheet({ onChooseVideos, onClose }: PhotoPermissionSheetProps): ReactElement {
  const openSystemSettings = useOpenSystemSettings();

  function openSettings(): void {
    onClose();
    openSystemSettings();
  }

  function chooseVideos(): void {
    onClose();
    onChooseVideos?.();
  }

  const footer = (
    <>
      <Button label="Open Settings" onPress={openSettings} />
      {onChooseVideos && <Button label="Choose videos anyway" variant="secondary" onPress={chooseVideos} />}
    </>
  );
  return (
    <Sheet title={TITLE} header={null} footer={footer} onClose={onClose}>
      <Message icon={Images} title={TITLE} body={BODY} />
    </Sheet>
  );
}
