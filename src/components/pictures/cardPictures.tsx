import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { ProgressBar } from '../ProgressBar';
import { CaptionLine, MiniCard, pictureStyles, RowLines, TitleLine } from './pictureParts';

export function DocumentsPicture(): ReactNode {
  return (
    <>
      <MiniCard layout={styles.leftPage}>
        <IconBadge icon="shield-alt" color="insurance" size={30} />
        <TitleLine width={52} />
        <CaptionLine width={68} />
        <CaptionLine width={60} />
        <CaptionLine width={66} />
      </MiniCard>
      <MiniCard layout={styles.rightPage}>
        <IconBadge icon="car" color="parking" size={30} />
        <TitleLine width={52} />
        <CaptionLine width={68} />
        <CaptionLine width={60} />
      </MiniCard>
      <MiniCard gradient="blue" layout={styles.license}>
        <Icon name="portrait" color="onGradient" size={48} />
        <View style={pictureStyles.column}>
          <TitleLine width={56} color="onGradient" />
          <CaptionLine width={68} color="onGradient" />
          <CaptionLine width={44} color="onGradient" />
          <TitleLine width={26} color="accent" />
        </View>
      </MiniCard>
    </>
  );
}

const FIGURE_TILES = [
  { gradient: 'amber', icon: 'gas-pump', color: 'onAccent' },
  { gradient: 'slate', icon: 'road', color: 'onGradient' },
] as const;

export function WidgetsPicture(): ReactNode {
  return (
    <>
      <MiniCard layout={pictureStyles.row}>
        <IconBadge icon="oil-can" color="warning" />
        <View style={pictureStyles.column}>
          <TitleLine width={84} />
          <ProgressBar fraction={0.8} color="warning" />
        </View>
      </MiniCard>
      <View style={pictureStyles.row}>
        {FIGURE_TILES.map(({ gradient, icon, color }) => (
          <MiniCard key={icon} gradient={gradient} layout={styles.tile}>
            <Icon name={icon} color={color} size={20} />
            <TitleLine width={62} color={color} />
            <CaptionLine width={42} color={color} />
          </MiniCard>
        ))}
      </View>
    </>
  );
}

export function ChatPicture(): ReactNode {
  return (
    <>
      <MiniCard gradient="amber" layout={styles.question}>
        <TitleLine width={96} color="onAccent" />
        <Icon name="question" color="onAccent" size={14} />
      </MiniCard>
      <MiniCard layout={styles.answer}>
        <View style={pictureStyles.row}>
          <IconBadge icon="wrench" color="info" size={30} />
          <TitleLine width={84} />
        </View>
        <CaptionLine width={160} />
        <CaptionLine width={144} />
        <CaptionLine width={92} />
      </MiniCard>
    </>
  );
}

const IMPORTED_ROWS = [
  { icon: 'gas-pump', color: 'fuel' },
  { icon: 'wrench', color: 'service' },
  { icon: 'parking', color: 'parking' },
] as const;

export function ImportPicture(): ReactNode {
  return (
    <View style={pictureStyles.row}>
      <MiniCard layout={styles.file}>
        <Icon name="table" color="success" size={38} />
        <TitleLine width={44} />
        <CaptionLine width={30} />
      </MiniCard>
      <Icon name="arrow-right" color="accentText" size={18} />
      <View style={pictureStyles.column}>
        {IMPORTED_ROWS.map(({ icon, color }) => (
          <MiniCard key={icon} layout={pictureStyles.row}>
            <IconBadge icon={icon} color={color} size={26} />
            <RowLines titleWidth={56} />
          </MiniCard>
        ))}
      </View>
    </View>
  );
}

const PAGE = { position: 'absolute', top: 8, width: 96, height: 122 } as const;

const styles = StyleSheet.create({
  leftPage: { ...PAGE, left: 14, transform: [{ rotate: '-9deg' }] },
  rightPage: { ...PAGE, right: 14, alignItems: 'flex-end', transform: [{ rotate: '9deg' }] },
  license: {
    ...pictureStyles.row,
    position: 'absolute',
    left: 48,
    bottom: 0,
    width: 144,
    height: 86,
    paddingLeft: 14,
  },
  tile: { flex: 1, height: 84, justifyContent: 'space-evenly' },
  question: { ...pictureStyles.row, height: 42, alignSelf: 'flex-end', borderBottomRightRadius: 3 },
  answer: { alignSelf: 'flex-start', paddingBottom: 14, borderBottomLeftRadius: 3 },
  file: { width: 80, height: 104, alignItems: 'center', justifyContent: 'center' },
});
