import { useCallback, type ReactNode } from 'react';
import type { SqlReader } from '../../../db/database';
import { getSoundSettings, getVehicleSoundId } from '../../../db/sound/soundRepository';
import { joinDetails } from '../../../domain/common/text';
import { getSoundTitle } from '../../../domain/sound/soundSettings';
import { useQuery } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { ShortcutCard } from './ShortcutCard';
import type { WidgetProps } from './widgetProps';
import { WidgetQueryView } from './WidgetQueryView';

/** Returns `Marimba · On`. */
async function describeSound(sql: SqlReader, vehicleId: string): Promise<string> {
  const settings = await getSoundSettings(sql);
  return joinDetails([
    getSoundTitle(await getVehicleSoundId(sql, vehicleId), { fileName: null }),
    settings.isAutoPlayEnabled ? 'On' : 'Off',
  ]);
}

export function SoundWidget({ vehicle }: WidgetProps): ReactNode {
  const navigation = useAppNavigation();
  const query = useQuery(useCallback((sql) => describeSound(sql, vehicle.id), [vehicle.id]));
  return (
    <WidgetQueryView query={query} placeholderHeight={64}>
      {(caption) => (
        <ShortcutCard
          icon="volume-up"
          color="insurance"
          title="Sound"
          caption={caption}
          onPress={() => navigation.navigate('ConnectionSound')}
        />
      )}
    </WidgetQueryView>
  );
}
