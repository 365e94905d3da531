import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../domain/common/text';
import { SPACING } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { useIsSingleColumnLayout } from '../theme/useScaledWidth';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Tag, type TagProps } from './Tag';
import { Touchable } from './Touchable';

export interface CaptionIcon {
  icon: IconName;
  label: string;
}

export interface RowContentProps {
  title: string;
  caption?: string;
  /** Small icons after `caption`. Screen readers announce their labels. */
  captionIcons?: CaptionIcon[];
  tag?: TagProps;
  icon?: IconName;
  /** The color of `icon`. */
  color?: ColorName;
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** A formatted amount of money. */
  amount?: string;
  trailing?: ReactNode;
}

/** Returns all the text of a row, as its accessibility label. */
export function getRowLabel({
  title,
  value,
  amount,
  caption,
  captionIcons = [],
  tag,
}: RowContentProps): string {
  return joinLabels([title, value, amount, caption, ...captionIcons.map(({ label }) => label), tag?.label]);
}

/** The layout that all rows share. It handles no input. */
export function RowContent({
  title,
  caption,
  captionIcons,
  tag,
  icon,
  color = 'accentText',
  leading,
  value,
  amount,
  trailing,
}: RowContentProps): ReactNode {
  const isStacked = useIsSingleColumnLayout();
  const valueText = amount ?? value;
  const valueStyle = amount ? ({ variant: 'amount' } as const) : ({ color: 'textMuted' } as const);
  return (
    <View style={styles.row}>
      {leading}
      {icon && !isStacked && <IconBadge icon={icon} color={color} />}
      <View style={styles.body}>
        <View style={!isStacked && styles.titleLine}>
          <AppText
            variant="strong"
            numberOfLines={isStacked ? undefined : 3}
            style={!isStacked && styles.body}
          >
            {title}
          </AppText>
          {valueText ? (
            <AppText {...valueStyle} style={!isStacked && styles.inlineValue}>
              {valueText}
            </AppText>
          ) : null}
        </View>
        {caption ? (
          <AppText variant="caption">
            {caption}
            {captionIcons?.map((item) => (
              <Fragment key={item.icon}>
                {'  '}
                <Icon name={item.icon} color="textMuted" size={11} />
              </Fragment>
            ))}
          </AppText>
        ) : null}
        {tag && (
          <View style={styles.tag}>
            <Tag {...tag} />
          </View>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** A row that opens or performs something. `trailing` defaults to a chevron; null omits it. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable accessibilityLabel={getRowLabel(content)} onPress={onPress}>
      <RowContent trailing={<Icon name="chevron-right" color="textMuted" size={13} />} {...content} />
    </Touchable>
  );
}

/** A read-only label and value. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={[styles.row, styles.detailRow]}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="strong" selectable style={styles.detailValue}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingVertical: 11,
  },
  tag: { marginTop: SPACING.tiny },
  body: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  inlineValue: { maxWidth: '58%', textAlign: 'right' },
  detailRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
  detailValue: { flexShrink: 1 },
});
