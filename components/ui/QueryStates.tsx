import { hasErrorCode, messageOf } from '@lamppost/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, usePalette } from '@/src/theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Notice } from './Notice';

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Data that the server has since taken out of sight must not linger on screen. */
export function shownData<Data>({ data, error }: Loadable<Data>): Data | undefined {
  return hasErrorCode(error, 'notFound') ? undefined : data;
}

export function Spinner(): ReactNode {
  return (
    <ActivityIndicator aria-label="Loading" color={usePalette().accent} style={styles.spinner} />
  );
}

/** For a query with nothing to show: it is loading, offline, gone or failed. */
export function QueryFallback({
  query: { error, refetch },
}: {
  query: Loadable<unknown>;
}): ReactNode {
  if (!error) return <Spinner />;
  if (hasErrorCode(error, 'notFound'))
    return <Notice icon={SearchX} title="Nothing here" message={messageOf(error)} />;
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <Notice
      icon={isOffline ? WifiOff : CircleAlert}
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={messageOf(error)}
    >
      <Button label="Try again" variant="outline" onPress={refetch} />
    </Notice>
  );
}

/** For a query that shows older data because refreshing it failed. */
export function StaleBanner({
  query: { error, refetch },
}: {
  query: Loadable<unknown>;
}): ReactNode {
  if (!error) return null;
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <Banner
      icon={isOffline ? WifiOff : CircleAlert}
      text={`${isOffline ? 'You’re offline.' : 'Couldn’t refresh.'} This may be out of date.`}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const data = shownData(query);
  if (data === undefined) return <QueryFallback query={query} />;
  return (
    <>
      <StaleBanner query={query} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
