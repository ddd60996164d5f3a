import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import type { SheetProps } from './overlay/SheetPanel';
import { Sheet } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  /** Whether closing would lose typed text: react-hook-form's `formState.isDirty`. */
  isDirty: boolean;
  submitLabel: string;
  onSubmit: () => void;
}

/** A `Sheet` with a submit button, which asks before it discards typed text. */
export function FormSheet({
  isDirty,
  submitLabel,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={requestClose}
        footer={<Button label={submitLabel} onPress={onSubmit} />}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard changes?"
          body="What you typed hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
