import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { idSchema } from '@food-journal/core';
import {
  PHOTO_VARIANTS,
  type PhotoKey,
  type PhotoStorage,
  type PhotoVariant,
} from '../features/journal/photos/photo-storage.ts';

const FILE_SUFFIXES: Record<PhotoVariant, string> = { full: '.jpg', thumbnail: '.thumbnail.jpg' };

/** Stores photos as `{rootDirectory}/{userId}/{mealId}.jpg`. Several processes can share the directory. */
export function createDirectoryPhotoStorage(rootDirectory: string): PhotoStorage {
  function getUserDirectory(userId: string): string {
    return path.join(rootDirectory, userId);
  }

  function getFilePath({ userId, mealId }: PhotoKey, variant: PhotoVariant): string {
    return path.join(getUserDirectory(userId), mealId + FILE_SUFFIXES[variant]);
  }

  return {
    async writePhoto(key, images) {
      await mkdir(getUserDirectory(key.userId), { recursive: true, mode: 0o700 });
      await Promise.all(
        PHOTO_VARIANTS.map((variant) => writeFileAtomically(getFilePath(key, variant), images[variant])),
      );
    },

    readPhoto(key, variant) {
      return ignoreMissingFile(readFile(getFilePath(key, variant)));
    },

    async deletePhoto(key) {
      await Promise.all(PHOTO_VARIANTS.map((variant) => rm(getFilePath(key, variant), { force: true })));
    },

    deleteUserPhotos(userId) {
      return rm(getUserDirectory(userId), { recursive: true, force: true });
    },

    async listUserIds() {
      const names = (await ignoreMissingFile(readdir(rootDirectory))) ?? [];
      return names.filter((name) => idSchema.isValidSync(name));
    },

    async deleteOtherFiles(userId, mealIds, modifiedBefore) {
      const referencedPaths = new Set(
        mealIds.flatMap((mealId) =>
          PHOTO_VARIANTS.map((variant) => getFilePath({ userId, mealId }, variant)),
        ),
      );
      for (const name of (await ignoreMissingFile(readdir(getUserDirectory(userId)))) ?? []) {
        const filePath = path.join(getUserDirectory(userId), name);
        if (referencedPaths.has(filePath)) continue;
        const stats = await ignoreMissingFile(stat(filePath));
        if (stats !== null && stats.mtime < modifiedBefore) await rm(filePath, { force: true });
      }
    },
  };
}

async function writeFileAtomically(filePath: string, bytes: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, bytes, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function ignoreMissingFile<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
    throw error;
  }
}
