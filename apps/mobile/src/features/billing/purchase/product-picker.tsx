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
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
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
  const hasLargeText = useHasLargeText();
  const { seats } = useEntitlement();
  const radioColors = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.textSecondary };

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
      <View style={[styles.body, !hasLargeText && styles.inlineBody]}>
        <View style={styles.texts}>
          <View style={styles.name}>
            <Text variant="bodyStrong">{getProductName(product.id)}</Text>
            {isCurrent && <Badge label="Current" tone="accent" />}
          </View>
          <Text variant="label" color="textSecondary">
            {describeProduct(product.id, seats?.usedSeatCount ?? 0)}
          </Text>
        </View>
        <View style={!hasLargeText && styles.inlinePrice}>
          <Text variant="bodyStrong">{product.displayPrice}</Text>
          <Text variant="caption" color="textSecondary">
            a month
          </Text>
        </View>
      </View>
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
  body: { flex: 1, gap: spacing.sm },
  inlineBody: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  inlinePrice: { alignItems: 'flex-end' },
});
