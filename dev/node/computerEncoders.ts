// The browser preview imports this module, so it must not import Node modules.
import { RESOLUTIONS } from '@/domain/exportSettings';
import { OPENH264_ENCODER, type PlatformEncoders } from '@/media/encoders';

export const COMPUTER_ENCODERS: PlatformEncoders = {
  videoEncoders: [
    {
      name: 'libx264',
      codec: 'H264',
      pixelFormat: 'yuv420p',
      options: ['-preset', 'veryfast'],
      resolutions: RESOLUTIONS,
    },
    { ...OPENH264_ENCODER, resolutions: RESOLUTIONS },
    {
      name: 'libx265',
      codec: 'HEVC',
      pixelFormat: 'yuv420p',
      options: ['-preset', 'ultrafast', '-x265-params', 'log-level=error'],
      resolutions: RESOLUTIONS,
    },
  ],
};
