import { noop, throttle } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import { SILENCE } from '../failure';
import { patiently, type Requester } from '../server';

/** How long the server has to answer before it counts as unreachable. Firestore allows as much. */
const CHECK_MS = 10_000;
/** A request that takes longer than this raises a doubt. */
const SLOW_MS = 4000;

interface Line {
  /** Reconnects now, where Firestore by itself would wait for up to a minute. */
  restart(): void;
  /** A tiny read. */
  ping(): Promise<unknown>;
  onAnswer(): void;
}

export interface ConnectionState {
  /** The device has a network of some kind. */
  connected: boolean;
  /** Auth has lost the user, who has to sign in again before anything can be sent. */
  lapsed: boolean;
  /** The server is not answering. */
  offline: boolean;
  /** Finding out whether it does. Meanwhile requests get the benefit of the doubt. */
  checking: boolean;
}

const isCut = ({ connected, lapsed }: ConnectionState) => !connected || lapsed;

/** Knows whether the server answers, so that nothing waits for one that does not. */
export function openConnection(line: Line) {
  const state = createStore<ConnectionState>(() => ({
    connected: true,
    lapsed: false,
    offline: false,
    checking: true,
  }));
  let verdict: ReturnType<typeof setTimeout> | undefined;
  let restarting = false;
  let requestsUnderWay = 0;

  function beginCheck() {
    verdict = setTimeout(() => conclude({ offline: true }), CHECK_MS);
    state.setState({ checking: true });
  }

  function conclude(findings: Partial<ConnectionState>) {
    clearTimeout(verdict);
    restarting = false;
    state.setState({ ...findings, checking: false });
  }

  function report(reachable: boolean) {
    if (reachable) line.onAnswer();
    // A restart itself makes Firestore say that it is offline.
    if (reachable ? !isCut(state.getState()) : !restarting) conclude({ offline: !reachable });
  }

  function recheck() {
    const now = state.getState();
    if (!now.offline || now.checking || isCut(now)) return;
    restarting = true;
    line.restart();
    beginCheck();
  }

  // Firestore takes minutes to notice a signal that has begun to hang.
  function doubt() {
    const { offline, checking } = state.getState();
    if (offline || checking) return;
    beginCheck();
    line.ping().then(() => report(true), noop);
  }

  // A restart would cut off a slow download that is still making progress.
  const nudge = throttle(() => requestsUnderWay === 0 && line.restart(), CHECK_MS, { edges: ['leading'] });

  function sendUntil<Result>(hopeless: (now: ConnectionState) => boolean, send: () => Promise<Result>) {
    if (hopeless(state.getState())) return Promise.reject(SILENCE);
    const slow = setTimeout(doubt, SLOW_MS);
    let stopWatching = noop;
    requestsUnderWay++;
    return new Promise<Result>((resolve, reject) => {
      stopWatching = state.subscribe((now) => hopeless(now) && reject(SILENCE));
      patiently(send).then(resolve, reject);
    }).finally(() => {
      requestsUnderWay--;
      clearTimeout(slow);
      stopWatching();
    });
  }

  /** Fails at once while the server is known to be unreachable. */
  const request: Requester = async (send) => {
    const before = state.getState();
    if (before.offline && !before.checking && !isCut(before)) nudge();
    // Once the server has been heard, a request may just be slow, and gets its full time.
    let heard = false;
    const result = await sendUntil((now) => {
      heard ||= !now.offline && !now.checking;
      return isCut(now) || (!heard && !now.checking);
    }, send);
    line.onAnswer();
    return result;
  };

  /** For the outbox, which tries over any network: a signal too weak for Firestore may still carry a call. */
  const insist: Requester = async (send) => {
    const result = await sendUntil(isCut, send);
    recheck();
    return result;
  };

  return {
    state,
    request,
    insist,
    /** Takes Firestore's word on whether the server answers. */
    report,
    recheck,

    setConnected(connected: boolean) {
      if (!connected) return conclude({ connected, offline: true });
      state.setState({ connected });
      recheck();
    },

    lapse: () => conclude({ lapsed: true, offline: true }),

    start() {
      beginCheck();
      return () => clearTimeout(verdict);
    },
  };
}
export type Connection = ReturnType<typeof openConnection>;
