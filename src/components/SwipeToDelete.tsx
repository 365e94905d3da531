import type { ReactNode } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { MAX_DISPLAY_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  /** Names the item in the action's accessibility label. */
  itemName: string;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ itemName, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          accessibilityLabel={`Delete ${itemName}`}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={styles.action}
        >
          <Icon name="trash" color="background" size={18} />
          <AppText variant="captionStrong" color="background" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            Delete
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((palette) => ({
  action: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    marginLeft: SPACING.small,
    borderRadius: RADIUS.card,
    backgroundColor: palette.danger,
  },
}));
