import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getAiConsent } from '../../db/chat/aiConsentRepository';
import { countChatMessages } from '../../db/chat/chatMessageRepository';
import type { SqlReader } from '../../db/database';
import type { AiConsent } from '../../domain/chat/chat';
import { toCalendarDate } from '../../domain/common/calendarDate';
import type { Formatter } from '../../domain/common/formatter';
import { joinDetails } from '../../domain/common/text';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { setVehicleSharing } from '../../services/chat/aiConsentService';
import { QueryView } from '../common/QueryView';
import { usePrivacyActions } from './usePrivacyActions';
import { VehicleSharingRow } from './VehicleSharingRow';

async function loadChatStatus(sql: SqlReader): Promise<{ consent: AiConsent; hasHistory: boolean }> {
  return { consent: await getAiConsent(sql), hasHistory: (await countChatMessages(sql)) > 0 };
}

function describeConsent({ isGranted, grantedAt, revokedAt }: AiConsent, { formatDate }: Formatter): string {
  if (!isGranted && !revokedAt) return 'Consent not given';
  const changedAt = isGranted ? grantedAt : revokedAt;
  return joinDetails([
    isGranted ? 'Consent given' : 'Consent revoked',
    changedAt && formatDate(toCalendarDate(changedAt)),
  ]);
}

/** The rows of Settings that open the chat and control what it may send. */
export function ChatSettings(): ReactNode {
  const navigation = useAppNavigation();
  const services = useServices();
  const formatter = useFormatter();
  const { runAction } = useFeedback();
  const { revokeConsent, offerHistoryDeletion } = usePrivacyActions();

  return (
    <QueryView query={useQuery(loadChatStatus)} isInline>
      {({ consent, hasHistory }) => (
        <ListGroup>
          <ListRow
            title="AI Chat"
            caption={
              services.chatClient ? describeConsent(consent, formatter) : 'Unavailable in this version'
            }
            icon="comment-dots"
            onPress={() => navigation.navigate('Chat')}
          />
          {consent.isGranted && (
            <VehicleSharingRow
              icon="car-side"
              isOn={consent.sharesVehicleData}
              onChange={(isOn) => runAction(() => setVehicleSharing(services, isOn))}
            />
          )}
          {consent.isGranted && (
            <ListRow
              title="Revoke consent"
              icon="ban"
              color="warning"
              trailing={null}
              onPress={revokeConsent}
            />
          )}
          {hasHistory && (
            <ListRow
              title="Delete chat history"
              icon="trash"
              color="danger"
              trailing={null}
              onPress={offerHistoryDeletion}
            />
          )}
        </ListGroup>
      )}
    </QueryView>
  );
}
