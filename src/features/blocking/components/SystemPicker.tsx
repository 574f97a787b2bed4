import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DeviceActivitySelectionSheetView } from 'react-native-device-activity';

import type { SystemPickerProps } from '../types';

// Selection events are held back for 100 ms, so the last can come after the sheet has closed.
const LAST_EVENT_MS = 300;

/** Apple's own sheet, shown for as long as this is mounted. Nothing is saved from here. */
export function SystemPicker({ initial, onClose }: SystemPickerProps) {
  const draft = useRef(initial);
  const [dismissed, setDismissed] = useState(false);

  useEffect(() => {
    if (!dismissed) return;
    const timer = setTimeout(() => onClose(draft.current), LAST_EVENT_MS);
    return () => clearTimeout(timer);
  }, [dismissed, onClose]);

  return (
    <DeviceActivitySelectionSheetView
      style={styles.anchor}
      familyActivitySelection={initial.tokens ?? undefined}
      onSelectionChange={({ nativeEvent }) => {
        draft.current = {
          tokens: nativeEvent.familyActivitySelection ?? null,
          appCount: nativeEvent.applicationCount,
          categoryCount: nativeEvent.categoryCount,
          websiteCount: nativeEvent.webDomainCount,
        };
      }}
      onDismissRequest={() => setDismissed(true)}
    />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', width: 1, height: 1 },
});
