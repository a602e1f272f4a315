import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppRoot } from '@/AppRoot';
import type { DevHost } from './devHost';
import { applyDevOptions, type DevOptions } from './devOptions';
import { DevPanel } from './DevPanel';

interface DevRootProps {
  host: DevHost;
}

type Launch =
  | { status: 'preparing' }
  | { status: 'ready'; route?: string }
  | { status: 'failed'; error: unknown };

export function DevRoot({ host }: DevRootProps): ReactElement {
  const { dependencies, Layout } = host;
  const [options, setOptions] = useState(host.initialOptions);
  const [launch, setLaunch] = useState<Launch>({ status: 'preparing' });

  const restartApp = useCallback(
    (changes: DevOptions, route: string | undefined) => {
      setLaunch({ status: 'preparing' });
      applyDevOptions(dependencies, changes).then(
        () => setLaunch({ status: 'ready', route }),
        (error) => setLaunch({ status: 'failed', error }),
      );
    },
    [dependencies],
  );

  useEffect(() => restartApp(host.initialOptions, host.initialRoute), [host, restartApp]);
  useEffect(() => host.saveOptions?.(options), [host, options]);

  function changeOptions(changes: DevOptions): void {
    setOptions({ ...options, ...changes });
    if (changes.scenario ?? changes.plan ?? changes.now) restartApp(changes, '/');
    else dependencies.device.setState(changes);
  }

  return (
    <Layout panel={<DevPanel host={host} options={options} onChange={changeOptions} />}>
      {launch.status === 'ready' && (
        <AppRoot dependencies={dependencies} initialRoute={launch.route} />
      )}
      {launch.status === 'failed' && (
        <Text style={styles.error}>
          The dev data could not be prepared. Only one browser tab can open the database.{' '}
          {String(launch.error)}
        </Text>
      )}
    </Layout>
  );
}

const styles = StyleSheet.create({ error: { margin: 'auto', padding: 24 } });
