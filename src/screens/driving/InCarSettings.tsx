import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { SqlReader } from '../../db/database';
import { getSoundSettings } from '../../db/sound/soundRepository';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';

async function describeAutoPlay(sql: SqlReader): Promise<string> {
  return (await getSoundSettings(sql)).isAutoPlayEnabled ? 'On' : 'Off';
}

export function InCarSettings(): ReactNode {
  const navigation = useAppNavigation();
  const autoPlayQuery = useQuery(describeAutoPlay);
  return (
    <ListGroup>
      <ListRow
        title="Connection sound"
        icon="volume-up"
        color="parking"
        value={autoPlayQuery.status === 'loaded' ? autoPlayQuery.data : undefined}
        onPress={() => navigation.navigate('ConnectionSound')}
      />
      <ListRow
        title="Driving Mode"
        icon="car"
        color="info"
        onPress={() => navigation.navigate('DrivingMode')}
      />
      <ListRow
        title="Checklist"
        icon="clipboard-check"
        color="success"
        onPress={() => navigation.navigate('Checklist')}
      />
    </ListGroup>
  );
}
