import type { ProductId } from '@food-journal/core';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import type { StoreProduct } from '../../../dependencies/billing-provider.ts';
import { Badge } from '../../../ui/badge.tsx';
import { TouchableCard } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Skeleton, SkeletonGroup } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { iconSizes, radius, spacing, useColors } from '../../../ui/theme.ts';
import { useIsCompactWindow } from '../../../ui/use-is-compact-window.ts';
import { describeProduct, getProductName } from '../labels.ts';
import { useEntitlement } from '../queries.ts';

const CARD_HEIGHT = 70;
const BORDER_WIDTH = 2;

interface ProductPickerProps {
  products: StoreProduct[];
  selectedId: ProductId;
  currentId: ProductId | null;
  onSelect: (productId: ProductId) => void;
}

export function ProductPicker({ products, selectedId, currentId, onSelect }: ProductPickerProps) {
  return (
    <View role="radiogroup" aria-label="Subscriptions" style={styles.list}>
      {products.map((product) => (
        <ProductCard
          key={product.id}
          product={product}
          isSelected={product.id === selectedId}
          isCurrent={product.id === currentId}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

export function ProductPickerSkeleton({ productIds }: { productIds: readonly ProductId[] }) {
  return (
    <SkeletonGroup style={styles.list}>
      {productIds.map((productId) => (
        <Skeleton key={productId} height={CARD_HEIGHT} />
      ))}
    </SkeletonGroup>
  );
}

interface ProductCardProps {
  product: StoreProduct;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

function ProductCard({ product, isSelected, isCurrent, onPress }: ProductCardProps) {
  const colors = useColors();
  const isCompact = useIsCompactWindow();
  const { seats } = useEntitlement();
  const radioColors = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.textSecondary };

  const name = (
    <View style={styles.name}>
      <Text variant="bodyStrong">{getProductName(product.id)}</Text>
      {isCurrent && <Badge label="Current" tone="accent" />}
    </View>
  );
  const description = (
    <Text variant="label" color="textSecondary">
      {describeProduct(product.id, seats?.usedSeatCount ?? 0)}
    </Text>
  );
  const price = (
    <View style={isCompact ? styles.compactPrice : styles.price}>
      <Text variant="bodyStrong">{product.displayPrice}</Text>
      <Text variant="caption" color="textSecondary">
        a month
      </Text>
    </View>
  );

  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      hasPadding={false}
      hasSelectionHaptic
      onPress={onPress}
      style={[styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}
    >
      <View style={[styles.radio, radioColors]}>
        {isSelected && <Icon icon={Check} size="xs" color="onAccent" />}
      </View>
      {isCompact ? (
        <View style={styles.texts}>
          <View style={styles.compactHeading}>
            {name}
            {price}
          </View>
          {description}
        </View>
      ) : (
        <>
          <View style={styles.texts}>
            {name}
            {description}
          </View>
          {price}
        </>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CARD_HEIGHT,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: spacing.md - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
  },
  radio: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.full,
  },
  texts: { flex: 1 },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: { alignItems: 'flex-end' },
  compactHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  compactPrice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
