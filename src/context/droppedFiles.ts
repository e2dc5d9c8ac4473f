import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import type { DroppedFile } from '../platform/fileDrop';

export type DropKind = 'table' | 'video' | 'backup';

const useWaiting = create<Partial<Record<DropKind, DroppedFile[]>>>(() => ({}));

/** Leaves dropped files for the screen that takes their kind. */
export function handOver(kind: DropKind, files: DroppedFile[]): void {
  useWaiting.setState({ [kind]: files });
}

/** Receives files dropped on the window, once this screen is in front. */
export function useDroppedFiles(kind: DropKind, receive: (files: DroppedFile[]) => void): void {
  const files = useWaiting((waiting) => waiting[kind]);
  const focused = useIsFocused();
  const onFiles = useEffectEvent(receive);
  useEffect(() => {
    if (!files || !focused) return;
    useWaiting.setState({ [kind]: undefined });
    onFiles(files);
  }, [files, focused, kind]);
}
