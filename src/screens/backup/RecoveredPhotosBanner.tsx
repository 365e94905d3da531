import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { formatCount } from '../../domain/common/text';
import { useAppNavigation } from '../../navigation/routes';
import { useRecoveredPaths } from './useRecoveredPaths';

/** Renders nothing unless photos of a lost database await the owner's decision. */
export function RecoveredPhotosBanner(): ReactNode {
  const navigation = useAppNavigation();
  const query = useRecoveredPaths();
  if (query.status !== 'loaded' || query.data.length === 0) return null;
  return (
    <Banner
      icon="images"
      color="warning"
      title={formatCount(query.data.length, 'recovered photo')}
      message="Kept from records that were lost."
      action={{ label: 'Review', onPress: () => navigation.navigate('RecoveredPhotos') }}
    />
  );
}
