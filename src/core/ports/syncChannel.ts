import type { Unsubscribe } from '../events/emitter';

/** `noPeer`: no paired device has the app. */
export type LinkState = 'connected' | 'unreachable' | 'noPeer';

/** The direct link between phone and watch. A message travels as one JSON string. */
export interface SyncChannel {
  /** Rejects when the link is down. Resolving is no promise of delivery. */
  send: (message: string) => Promise<void>;
  /** An arrival stays in the channel's inbox until the handler's promise resolves. */
  onMessage: (handler: (message: string) => Promise<void>) => Unsubscribe;
  linkState: () => Promise<LinkState>;
  onLinkChange: (listener: (state: LinkState) => void) => Unsubscribe;
}
