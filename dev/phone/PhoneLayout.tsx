import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Modal } from 'react-native';
import type { DevLayoutProps } from '@dev/devHost';

/** The panel opens from the developer menu. */
export function PhoneLayout({ panel, children }: DevLayoutProps): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Trufa dev panel', callback: () => setIsPanelOpen(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <>
      {children}
      <Modal
        visible={isPanelOpen}
        presentationStyle="pageSheet"
        onRequestClose={() => setIsPanelOpen(false)}
      >
        {panel}
        <Button title="Close" onPress={() => setIsPanelOpen(false)} />
      </Modal>
    </>
  );
}
