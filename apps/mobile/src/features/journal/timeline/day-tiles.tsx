import { computeDayTotals, type Entry, type VolumeUnit } from '@food-journal/core';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDuration } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import type { Action } from '../../../ui/button.tsx';
import { Card, TouchableCard } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { sizes, spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { ENTRY_APPEARANCES } from '../labels.ts';

// At the default font scale; a narrower window has no room for icons or the larger text.
const MIN_REGULAR_WINDOW_WIDTH = 360;

export type TileType = 'sleep' | 'water' | 'movement';

interface DayTilesProps {
  /** The entries of one day. */
  entries: readonly Entry[];
  volumeUnit: VolumeUnit;
  /** Without it the tiles are read-only. */
  onPressTile?: (type: TileType) => void;
  addWaterAction?: Action;
}

export function DayTiles({ entries, volumeUnit, onPressTile, addWaterAction }: DayTilesProps) {
  const { formatVolumeTotal } = useFormatter();
  const { sleepMinutes, waterMl, movementMinutes } = computeDayTotals(entries);
  return (
    <View style={styles.tiles}>
      <Tile
        type="sleep"
        total={sleepMinutes === null ? null : formatDuration(sleepMinutes)}
        onPress={onPressTile}
      />
      <Tile
        type="water"
        total={waterMl === null ? null : formatVolumeTotal(waterMl, volumeUnit)}
        onPress={onPressTile}
      >
        {addWaterAction && (
          <Touchable
            aria-label={addWaterAction.label}
            onPress={addWaterAction.onPress}
            style={styles.addButton}
          >
            <Icon icon={CirclePlus} color="water" />
          </Touchable>
        )}
      </Tile>
      <Tile
        type="movement"
        total={movementMinutes === null ? null : formatDuration(movementMinutes)}
        onPress={onPressTile}
      />
    </View>
  );
}

interface TileProps {
  type: TileType;
  total: string | null;
  onPress?: (type: TileType) => void;
  children?: ReactNode;
}

function Tile({ type, total, onPress, children }: TileProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isCompact = !hasLargeText && width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
  const { label, icon } = ENTRY_APPEARANCES[type];
  const cardProps = {
    tone: type,
    'aria-label': `${label}: ${total ?? 'nothing logged'}`,
    style: styles.card,
  };
  const content = (
    <>
      <View style={styles.heading}>
        {!isCompact && <Icon icon={icon} size="sm" color={type} />}
        <Text variant="captionStrong" color={type}>
          {label}
        </Text>
      </View>
      <Text variant={isCompact ? 'labelStrong' : 'bodyStrong'} numberOfLines={1} adjustsFontSizeToFit>
        {total ?? '–'}
      </Text>
    </>
  );
  return (
    <View style={hasLargeText ? styles.fullRowTile : styles.tile}>
      {onPress ? (
        <TouchableCard {...cardProps} onPress={() => onPress(type)}>
          {content}
        </TouchableCard>
      ) : (
        <Card {...cardProps} accessible role="group">
          {content}
        </Card>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flex: 1 },
  fullRowTile: { width: '100%' },
  card: { gap: 2, paddingVertical: 10, paddingLeft: spacing.md, paddingRight: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  addButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    padding: spacing.sm,
  },
});
