import { formatNumber, type DataExport } from '@lamppost/core';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { calendarDay, dayAndTime } from '@/src/account/dates';
import { useExportDownload, useExportRequest, useLatestExport } from '@/src/account/useDataExport';

interface ExportControlProps {
  label?: string;
  variant?: 'primary' | 'outline';
  /** When the account is erased, and its copy with it. */
  endsAt?: number;
}

const sizeOf = (bytes: number): string =>
  bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${formatNumber(bytes / 1e6, 1)} MB`;

function Working({
  label,
  fraction,
  note,
}: {
  label: string;
  fraction: number;
  note?: string;
}): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="smallStrong">
        {label}… {Math.round(fraction * 100)}%
      </Text>
      <ProgressBar label={label} fraction={fraction} />
      {note && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

function SaveZip({
  ready,
  variant,
  endsAt = Infinity,
  children,
}: ExportControlProps & { ready: DataExport; children: ReactNode }): ReactNode {
  const download = useExportDownload();
  if (download.isPending) return <Working label="Downloading" fraction={download.progress} />;
  return (
    <>
      <Button
        label={`${ready.downloaded ? 'Save it again' : 'Save my data'} (${sizeOf(ready.bytes)})`}
        icon={Download}
        variant={variant}
        onPress={() => download.mutate(ready)}
      />
      <ErrorText error={download.error} />
      <Column>
        <Text variant="small" tone="muted" centered>
          Packed {dayAndTime(ready.requestedAt)}. We keep it until{' '}
          {calendarDay(Math.min(ready.expiresAt, endsAt))}.
        </Text>
        {children}
      </Column>
    </>
  );
}

/** Asks for a copy of the runner's data, shows it being packed, and saves it. */
export function ExportControl({
  label = 'Download my data',
  variant = 'outline',
  endsAt,
}: ExportControlProps): ReactNode {
  const { data: latest, error, isPending } = useLatestExport();
  const request = useExportRequest();
  const pack = { busy: isPending || request.isPending, onPress: () => request.mutate() };

  if (latest?.state === 'building') {
    return (
      <Column gap="sm">
        <Working
          label="Packing your data"
          fraction={latest.progress}
          note="This goes on if you close the app."
        />
        <ErrorText error={error} />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      {latest?.state === 'ready' ? (
        <SaveZip ready={latest} variant={variant} endsAt={endsAt}>
          <Button label="Pack a newer copy" variant="link" size="small" {...pack} />
        </SaveZip>
      ) : (
        <Button label={label} icon={Download} variant={variant} {...pack} />
      )}
      {latest?.state === 'failed' && !request.error && (
        <Text role="alert" variant="smallStrong" tone="danger">
          We couldn’t pack your data. Please try again.
        </Text>
      )}
      <ErrorText error={request.error} />
    </Column>
  );
}
