import { Image } from 'expo-image';
import Utensils from 'lucide-react-native/icons/utensils';
import { createContext, use } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { Icon } from '../../ui/icon.tsx';
import { useColors } from '../../ui/theme.ts';
import type { SyncState } from './data/apply-pending-mutations.ts';
import { useRefreshPhotoUrls } from './data/queries.ts';

export interface MealPhotoSource extends Pick<SyncState, 'queuedPhoto'> {
  photoId: string | null;
  photoUrl?: string | null;
  thumbnailUrl: string | null;
}

/** A screen with a client's photos provides `memory`, so that none is stored on the coach's phone. */
export const PhotoCachePolicyContext = createContext<'disk' | 'memory'>('disk');

export function hasPhoto(meal: MealPhotoSource): boolean {
  return meal.photoId !== null || meal.queuedPhoto !== undefined;
}

interface MealPhotoProps {
  meal: MealPhotoSource;
  size: 'thumbnail' | 'full';
  /** Without it the photo is decorative. */
  label?: string;
  /** Must give the photo its dimensions. */
  style: StyleProp<ViewStyle>;
}

/** Shows a placeholder while the photo loads, when it cannot load, and for a meal without one. */
export function MealPhoto({ meal, size, label, style }: MealPhotoProps) {
  const colors = useColors();
  const cachePolicy = use(PhotoCachePolicyContext);
  const { photoFiles } = useDependencies();
  const refreshPhotoUrls = useRefreshPhotoUrls();
  const remoteUri = size === 'full' ? meal.photoUrl : meal.thumbnailUrl;
  // The cache key excludes the URL, whose signature changes with each read.
  const remoteSource = remoteUri ? { uri: remoteUri, cacheKey: `${meal.photoId}-${size}` } : null;
  const source = meal.queuedPhoto ? { uri: photoFiles.getPhotoUri(meal.queuedPhoto.fileName) } : remoteSource;

  return (
    <View
      aria-hidden={label === undefined}
      style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}
    >
      <Icon icon={Utensils} size={size === 'full' ? 'xl' : 'sm'} color="textSecondary" />
      {source && (
        <Image
          source={source}
          accessibilityLabel={label}
          cachePolicy={cachePolicy}
          contentFit="cover"
          onError={refreshPhotoUrls}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
