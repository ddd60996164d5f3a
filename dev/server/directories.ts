import path from 'node:path';

import { z } from 'zod';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev-data');
export const SAMPLE_TAKES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'sample-takes');

export interface ProfileDirectories {
  profileDirectory: string;
  sandboxDirectory: string;
  photoLibraryDirectory: string;
  sharedDirectory: string;
}

/** Each browser profile has its own files, because the app deletes unreferenced ones at launch. */
export function getProfileDirectories(dataDirectory: string, profileId: unknown): ProfileDirectories {
  const profileDirectory = path.join(dataDirectory, 'profiles', z.uuid().parse(profileId));
  return {
    profileDirectory,
    sandboxDirectory: path.join(profileDirectory, 'sandbox'),
    photoLibraryDirectory: path.join(profileDirectory, 'photo-library'),
    sharedDirectory: path.join(profileDirectory, 'shared-files'),
  };
}

export function normalizeSeparators(filePath: string): string {
  return filePath.replaceAll(path.sep, '/');
}
