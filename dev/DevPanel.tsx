import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { colorTokens } from '@/design/tokens';
import type { DevHost } from './devHost';
import { devOptionsSchema, RESTART_OPTIONS, type DevOptions } from './devOptions';
import { DEVICE_SWITCHES } from './fakes/fakeDevice';

interface DevPanelProps {
  host: DevHost;
  options: DevOptions;
  onChange: (changes: DevOptions) => void;
}

export function DevPanel({ host, options, onChange }: DevPanelProps): ReactElement {
  const state = useStore(host.dependencies.device);
  const selectedValues: Record<string, unknown> = { ...options, ...state };
  const switches = Object.entries(DEVICE_SWITCHES).filter(
    ([name]) => host.switchNames?.includes(name) ?? true,
  );
  const effects = {
    'Opened URLs': state.openedUrls.map(decodeURIComponent).toReversed(),
    Clipboard: state.clipboardText ? [state.clipboardText] : [],
    'Shared files': state.sharedFiles.map(({ name }) => name),
    'Assistant requests': state.suggestionRequests.map((request) => JSON.stringify(request)),
  };

  function changeNow(now: string): void {
    if (devOptionsSchema.safeParse({ now }).success) onChange({ now });
  }

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Text style={styles.heading}>Trufa dev panel</Text>
      {[...Object.entries(RESTART_OPTIONS), ...switches].map(([name, values]) => (
        <View key={name} style={styles.row}>
          <Text style={styles.name}>{name}</Text>
          {values.map((value) => (
            <Pressable
              key={value}
              role="button"
              aria-label={`${name}: ${value}`}
              onPress={() => onChange({ [name]: value })}
              style={[styles.control, selectedValues[name] === value && styles.selected]}
            >
              <Text>{value}</Text>
            </Pressable>
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <Text style={styles.name}>now</Text>
        <TextInput
          aria-label="now"
          placeholder="YYYY-MM-DDTHH:mm"
          placeholderTextColor={colorTokens.neutral}
          defaultValue={options.now}
          onSubmitEditing={(event) => changeNow(event.nativeEvent.text)}
          style={styles.control}
        />
      </View>
      {Object.entries(effects)
        .filter(([, lines]) => lines.length > 0)
        .map(([title, lines]) => (
          <View key={title}>
            <Text style={styles.heading}>{title}</Text>
            <Text selectable>{lines.join('\n\n')}</Text>
          </View>
        ))}
      <Text style={styles.heading}>Scheduled notifications (press one to open it)</Text>
      {state.scheduledNotifications.map(({ id, triggerAt, title, body, route }) => (
        <Text
          key={id}
          onPress={() => host.dependencies.device.setState({ tappedNotificationRoute: route })}
        >
          {triggerAt} {title}: {body}
        </Text>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, padding: 20, paddingTop: 32 },
  heading: { fontWeight: 'bold' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  name: { width: 84 },
  control: { padding: 5, borderWidth: 1, borderColor: colorTokens.outline, borderRadius: 6 },
  selected: { backgroundColor: colorTokens.progressOnDark },
});
