import type { MediaContext } from '../execution/mediaContext';
import type { SourceCatalog } from '../source/sourceCatalog';
import type { EncoderSelector } from './encoderSelector';
import type { SegmentCache } from './segmentCache';

/** The state that all renders of one processor share. */
export interface RenderContext extends MediaContext {
  sourceCatalog: SourceCatalog;
  segmentCache: SegmentCache;
  encoderSelector: EncoderSelector;
}
