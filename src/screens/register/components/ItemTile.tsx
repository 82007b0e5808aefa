import type {CategoryIcon, Item} from '@dueback/domain/api/catalogue';
import type {ItemAlternatives} from '@dueback/domain/api/planning';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import {FadeInView} from '../../../components/FadeInView';
import {ItemImage} from '../../../components/ItemImage';
import {Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {selectCartQuantity} from '../../../features/cartSlice';
import {useActiveLocation} from '../../../hooks/sessionHooks';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, spacing} from '../../../theme/theme';
import {AvailabilityBadge, describeAvailability} from './AvailabilityBadge';
import {SoldOutHints} from './SoldOutHints';

export const TILE_HEIGHT = 170;
const TILE_PADDING = 10;
const IMAGE_HEIGHT = 66;
const TALL_IMAGE_HEIGHT = 108;
const PRESSED_SCALE = 0.96;
const PRESS_SPRING_CONFIG = {duration: 160};

interface ItemTileProps {
  item: Item;
  icon: CategoryIcon | undefined;
  /** Null when the item has no price. */
  unitPrice: number | null;
  /** Before the cart's units are subtracted. Undefined while the count is unknown. */
  availableUnits: number | undefined;
  /** Set while the item is sold out but free at another time or location. */
  alternatives?: ItemAlternatives;
  /** For a grid with photos, which the default height would crop to a strip. */
  hasTallImage?: boolean;
  isCountLoading: boolean;
  onAdd(item: Item): void;
}

function ItemTileView({
  item,
  icon,
  unitPrice,
  availableUnits,
  alternatives,
  hasTallImage,
  isCountLoading,
  onAdd,
}: ItemTileProps): ReactElement {
  const {formatMoney} = useFormatters();
  const styles = useStyles();
  const locationId = useActiveLocation().id;
  const cartQty = useAppSelector(state =>
    selectCartQuantity(state, locationId, item.id),
  );
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  const remainingUnits =
    availableUnits === undefined
      ? undefined
      : Math.max(0, availableUnits - cartQty);
  const isBlocked = remainingUnits === 0 || unitPrice === null;
  const priceText =
    unitPrice === null ? 'No price set' : formatMoney(unitPrice);
  const imageHeight = hasTallImage ? TALL_IMAGE_HEIGHT : IMAGE_HEIGHT;
  const cartText = cartQty > 0 ? `, ${cartQty} in cart` : '';

  return (
    <Animated.View style={[styles.container, animatedStyle]}>
      <Touchable
        aria-label={`Add ${item.name}, ${priceText}, ${describeAvailability(remainingUnits)}${cartText}`}
        disabled={isBlocked}
        onPress={() => onAdd(item)}
        onPressIn={() =>
          scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING_CONFIG))
        }
        onPressOut={() => scale.set(withSpring(1, PRESS_SPRING_CONFIG))}
        style={[styles.tile, cartQty > 0 && styles.selected]}>
        <ItemImage
          photoUrl={item.photoUrl}
          icon={icon}
          size={imageHeight}
          style={[
            styles.image,
            isBlocked && styles.blockedImage,
            alternatives && styles.coveredImage,
          ]}
        />
        <Text
          variant="strong"
          color={isBlocked ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
          style={styles.name}>
          {item.name}
        </Text>
        <Text
          variant="heading"
          color={isBlocked ? 'textSecondary' : 'accentText'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {priceText}
        </Text>
        <Row gap="sm">
          <AvailabilityBadge
            units={remainingUnits}
            isLoading={isCountLoading}
          />
        </Row>
        {cartQty > 0 && (
          <View style={styles.quantity}>
            <FadeInView key={cartQty} offsetY={spacing.sm}>
              <Text variant="strong" color="onAccent" align="center">
                {cartQty}
              </Text>
            </FadeInView>
          </View>
        )}
      </Touchable>
      {/* Outside the button, whose label would hide it from screen readers. */}
      {alternatives && (
        <SoldOutHints
          alternatives={alternatives}
          style={{...styles.hints, height: imageHeight}}
        />
      )}
    </Animated.View>
  );
}

/** Subscribes to its own cart quantity, so adding a unit re-renders no other tile. */
export const ItemTile = memo(ItemTileView);

const useStyles = createStyleHook(({colors, tints}) => ({
  container: {flexGrow: 1},
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: TILE_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    // A blocked tile is greyed by its colours, which keep the text readable.
    opacity: 1,
  },
  selected: {borderColor: colors.accent},
  image: {width: '100%', marginBottom: spacing.xs},
  blockedImage: {opacity: 0.35, backgroundColor: tints.neutral},
  coveredImage: {opacity: 0},
  hints: {
    position: 'absolute',
    top: TILE_PADDING,
    left: TILE_PADDING,
    right: TILE_PADDING,
  },
  name: {flexGrow: 1},
  quantity: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    minWidth: 28,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
