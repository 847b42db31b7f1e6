import type { Entry } from '@food-journal/core';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { MoodFace } from '../../ui/mood-face.tsx';
import { ENTRY_APPEARANCES } from './labels.ts';

export function EntryIcon({ entry }: { entry: Entry }) {
  if (entry.type === 'mood') return <MoodFace rating={entry.moodRating} />;
  const { icon, tone } = ENTRY_APPEARANCES[entry.type];
  return <IconCircle icon={icon} tone={tone} />;
}
