import type { ReactElement } from 'react';

import { Overlay } from './overlay/Overlay';
import { SheetPanel, type SheetProps } from './overlay/SheetPanel';

/** A bottom sheet. It slides in when mounted, and slides out with its last content when unmounted. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay onDismiss={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
