import { countOf, MINUTE_MS } from '@lamppost/core';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { canReadContacts } from '@/src/devices/contacts';
import { useSyncState } from '@/src/friends/contacts/useContactSync';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useServices';
import type { Backlog, CheckResult } from '@/src/services/contacts/checkBook';
import { CHECK_INTERVAL_MS } from '@/src/services/contacts/connection';

function describeCheck({ contactCount, backlog, checkedAt }: CheckResult, now: number): string {
  const when =
    now - checkedAt < MINUTE_MS
      ? 'just now'
      : formatDistanceStrict(checkedAt, now, { addSuffix: true });
  return `${countOf(contactCount - (backlog?.contactCount ?? 0), 'contact')} checked ${when}`;
}

function describeBacklog(
  { contactCount, resumesAt, finishesAt }: Backlog,
  checkedAt: number,
): string {
  function dayOf(allowedAt: number): string {
    const at = Math.max(allowedAt, checkedAt + CHECK_INTERVAL_MS);
    return format(at, isSameYear(at, checkedAt) ? 'MMMM d' : 'MMMM d, y');
  }
  const [next, last] = [dayOf(resumesAt), dayOf(finishesAt)];
  const plan =
    next === last
      ? `We check the rest on ${next}.`
      : `We check more each day from ${next}, and finish by ${last}.`;
  return `${countOf(contactCount, 'contact is', 'contacts are')} left, because a daily limit protects everyone’s numbers. ${plan}`;
}

export function CheckStatus({ last }: { last: CheckResult | null }): ReactNode {
  const { contactSync } = useServices();
  const canCheck = useSyncState(({ access }) => canReadContacts(access));
  const now = useNow();
  return (
    <>
      {last?.backlog && (
        <Banner icon={Hourglass} text={describeBacklog(last.backlog, last.checkedAt)} />
      )}
      <Row>
        <Column fill>
          <Text variant="small" tone="muted">
            {last ? describeCheck(last, now) : 'Your contacts aren’t checked yet'}
          </Text>
        </Column>
        {canCheck && (
          <Button
            label={last ? 'Check again' : 'Check now'}
            variant="link"
            size="small"
            onPress={contactSync.check}
          />
        )}
      </Row>
    </>
  );
}
