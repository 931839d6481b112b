import type { EventData, EventType } from '@expat/contract/api';
import { onlineManager } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useReducer, useSyncExternalStore } from 'react';
import { isSocketReadyAtom, useServices } from './services';

const watchOnline = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(watchOnline, () => onlineManager.isOnline());
}

export function useIsSocketReady(): boolean {
  return useAtomValue(isSocketReadyAtom);
}

export function useSocketEvent<Type extends EventType>(
  type: Type,
  listener: (data: EventData<Type>) => void,
): void {
  const { socket } = useServices();
  const onEvent = useEffectEvent(listener);
  useEffect(() => socket.on(type, (data) => onEvent(data)), [socket, type]);
}

/** Receives a topic's events while mounted. `onSubscribed` is the moment to fetch what came before. */
export function useTopic(topic: string, onSubscribed: () => void): void {
  const { socket } = useServices();
  useEffect(() => socket.watch(topic), [socket, topic]);
  useSocketEvent('subscribed', (subscribed) => {
    if (subscribed.topic === topic) onSubscribed();
  });
}

/** The server's time in Unix milliseconds. The component draws again every `everyMs`. */
export function useNow(everyMs: number): number {
  const { connection } = useServices();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return connection.now();
}
