import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CARD_PADDING } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Tag, TagRow } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount, formatList, joinLabels } from '../../domain/common/text';
import type { VinCandidate } from '../../domain/vin/findVinCandidates';
import { SPACING } from '../../theme/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography';
import { formatDecodedVehicle } from './vinPresentation';

interface VinCandidateListProps {
  candidates: VinCandidate[];
  onSelect: (vin: string) => void;
}

function getCandidateLabel({ decode, repairedIndexes, isCheckDigitVerified }: VinCandidate): string {
  const positions = repairedIndexes.map((index) => String(index + 1));
  return joinLabels([
    decode.vin,
    formatDecodedVehicle(decode),
    isCheckDigitVerified && 'Check digit OK',
    positions.length > 0 && `Corrected at position ${formatList(positions)}`,
  ]);
}

function CandidateRow({ candidate, onPress }: { candidate: VinCandidate; onPress: () => void }): ReactNode {
  const { decode, repairedIndexes, isCheckDigitVerified } = candidate;

  function renderCharacter(character: string, index: number): ReactNode {
    if (!repairedIndexes.includes(index)) return character;
    return (
      <AppText
        key={index}
        variant="subheading"
        color="warning"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={styles.repairedCharacter}
      >
        {character}
      </AppText>
    );
  }

  return (
    <Touchable accessibilityLabel={getCandidateLabel(candidate)} onPress={onPress} style={styles.row}>
      <View style={styles.body}>
        <AppText variant="subheading" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE} style={styles.vin}>
          {[...decode.vin].map(renderCharacter)}
        </AppText>
        <AppText variant="caption">{formatDecodedVehicle(decode)}</AppText>
        <TagRow>
          {isCheckDigitVerified && <Tag icon="check" color="success" label="Check digit OK" />}
          {repairedIndexes.length > 0 && (
            <Tag color="warning" label={formatCount(repairedIndexes.length, 'correction')} />
          )}
        </TagRow>
      </View>
      <Icon name="chevron-right" color="textMuted" size={13} />
    </Touchable>
  );
}

export function VinCandidateList({ candidates, onSelect }: VinCandidateListProps): ReactNode {
  const hasRepairs = candidates.some(({ repairedIndexes }) => repairedIndexes.length > 0);
  useAnnouncement(`Found ${formatCount(candidates.length, 'possible VIN')}`);
  return (
    <>
      <AppText color="textMuted">
        Tap the VIN that matches your label.{hasRepairs && ' Underlined characters were corrected.'}
      </AppText>
      <ListGroup>
        {candidates.map((candidate) => (
          <CandidateRow
            key={candidate.decode.vin}
            candidate={candidate}
            onPress={() => onSelect(candidate.decode.vin)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...CARD_PADDING, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  body: { flex: 1, gap: SPACING.tiny },
  vin: { letterSpacing: 0.5 },
  repairedCharacter: { textDecorationLine: 'underline' },
});
