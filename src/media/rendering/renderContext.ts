import type { MediaContext } from '../execution/mediaContext';
import type { SourceCatalog } from '../source/SourceCatalog';
import type { EncoderSelector } from './EncoderSelector';
import type { SegmentCache } from './SegmentCache';

/** The state that all renders of one processor share. */
export interface RenderContext extends MediaContext {
  sourceCatalog: SourceCatalog;
  segmentCache: SegmentCache;
  encoderSelector: EncoderSelector;
}
