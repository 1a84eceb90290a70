import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

/** Web only. Accepts a file dropped anywhere on the page, and returns whether one is over it. */
export function useFileDrop(onDrop: (file: File) => void): boolean {
  const [isDraggingOver, setIsDraggingOver] = useState(false);
  const isFocused = useIsFocused();

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    event.preventDefault();
    setIsDraggingOver(event.type === 'dragover');
    const file = event.dataTransfer?.files[0];
    if (event.type === 'drop' && file) onDrop(file);
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    for (const eventName of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(eventName, handleDragEvent, { signal: controller.signal });
    }
    return () => controller.abort();
  }, [isFocused]);

  return isDraggingOver;
}
