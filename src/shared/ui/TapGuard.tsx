import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;

const useIsGuarding = create(() => false);
let timer: ReturnType<typeof setTimeout> | undefined;

function guard(): void {
  useIsGuarding.setState(true);
  clearTimeout(timer);
  timer = setTimeout(() => useIsGuarding.setState(false), DOUBLE_TAP_MS);
}

/**
 * Takes the second half of a double tap, which would land on whatever the first half brought up:
 * Unlock appears where Spend was. For a moment after any guard comes or goes, every guard covers
 * its parent. Put it last, and change its key when the controls under it change.
 */
export function TapGuard() {
  useLayoutEffect(() => {
    guard();
    return guard;
  }, []);
  if (!useIsGuarding()) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
