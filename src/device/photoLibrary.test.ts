import { deleteAsync } from 'expo-file-system/legacy';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import { devicePhotoLibrary } from './photoLibrary';

jest.mock('expo-file-system', () => ({
  Paths: { document: { uri: 'file:///Documents/' }, cache: { uri: 'file:///Caches/' } },
}));
jest.mock('expo-file-system/legacy', () => ({ deleteAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe('permission', () => {
  it('requests write-only access', async () => {
    requestPermissionsAsync.mockImplementation(async (writeOnly) => ({ granted: writeOnly }));

    expect(await devicePhotoLibrary.requestPermission()).toBe('granted');
  });

  it('is denied when the user refuses', async () => {
    requestPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

    expect(await devicePhotoLibrary.requestPermission()).toBe('denied');
  });

  it('is granted with write-only access', async () => {
    getPermissionsAsync.mockImplementation(async (writeOnly) => ({ granted: writeOnly }));

    expect(await devicePhotoLibrary.getPermission()).toBe('granted');
  });

  it('is denied while the user has not decided', async () => {
    getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });

    expect(await devicePhotoLibrary.getPermission()).toBe('denied');
  });
});

describe('picker', () => {
  it('opens for an ordered selection of videos, including those in iCloud', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await devicePhotoLibrary.pickVideos();

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
  });

  it('returns the videos in selection order', async () => {
    const assets = [
      { uri: 'file:///2.mov', fileName: 'IMG_0002.MOV' },
      { uri: 'file:///1.mov', fileName: 'IMG_0001.MOV' },
    ];
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    expect(await devicePhotoLibrary.pickVideos()).toEqual([
      { uri: 'file:///2.mov', name: 'IMG_0002.MOV' },
      { uri: 'file:///1.mov', name: 'IMG_0001.MOV' },
    ]);
  });

  it('names a video without a file name by its position', async () => {
    const assets = [{ uri: 'file:///a.mov', fileName: null }];
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    expect(await devicePhotoLibrary.pickVideos()).toEqual([{ uri: 'file:///a.mov', name: 'Video 1' }]);
  });

  it('returns no videos when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoLibrary.pickVideos()).toEqual([]);
  });

  it('deletes the copy of a released video idempotently', async () => {
    await devicePhotoLibrary.releasePickedVideo({ uri: 'file:///Caches/ImagePicker/1.mov', name: 'a.mov' });

    expect(deleteAsync).toHaveBeenCalledWith('file:///Caches/ImagePicker/1.mov', { idempotent: true });
  });

  it("does not delete a released content URI, which is the user's original", async () => {
    await devicePhotoLibrary.releasePickedVideo({ uri: 'content://provider/document/1', name: 'Video 1' });

    expect(deleteAsync).not.toHaveBeenCalled();
  });

  it('deletes its cache directory when all videos are released', async () => {
    await devicePhotoLibrary.releaseAllPickedVideos();

    expect(deleteAsync).toHaveBeenCalledWith('file:///Caches/ImagePicker', { idempotent: true });
  });
});

describe('saveVideo', () => {
  it('creates the asset from a percent-encoded URI, which Android needs to detect the MIME type', async () => {
    await devicePhotoLibrary.saveVideo('documents/exports/café_H1.mp4');

    expect(Asset.create).toHaveBeenCalledWith('file:///Documents/exports/caf%C3%A9_H1.mp4');
  });

  it('rejects when the photo library refuses the video', async () => {
    Asset.create.mockRejectedValue(new Error('Permission revoked'));

    await expect(devicePhotoLibrary.saveVideo('documents/a.mp4')).rejects.toThrow('Permission revoked');
  });
});
