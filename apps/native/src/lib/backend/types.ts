import type { ActionInput, ActionName, ActionResult, Serialized } from '@jabstep/shared';

export type Unsubscribe = () => void;

export interface Session {
  uid: string;
  email: string;
  isEmailVerified: boolean;
  hasPassword: boolean;
}

export type Credentials = { email: string; password: string } | { googleIdToken: string };

export interface AuthClient {
  watchSession(listener: (session: Session | null) => void): Unsubscribe;
  signUp(email: string, password: string): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  reauthenticate(credentials: Credentials): Promise<void>;
  refreshSession(): Promise<void>;
  signOut(): Promise<void>;
}

/** A Firestore query, newest first. It is plain data so that it can serve as a cache key. */
export interface QuerySpec {
  path: string;
  where?: [field: string, operator: '==' | 'array-contains' | 'in', value: string | string[]][];
  /** The timestamp field to sort by. */
  orderBy: string;
  limit: number;
  startAfter?: { time: string; id: string };
}

export interface Observer<Data> {
  /** Called only with data that the server has confirmed. */
  onData(data: Data): void;
  /** Called when the connection drops. The listener recovers by itself. */
  onStale(): void;
  /** Called when the listener has ended. */
  onError(error: unknown): void;
}

export interface Backend {
  auth: AuthClient;
  callAction<Name extends ActionName>(
    name: Name,
    input: ActionInput<Name>,
  ): Promise<ActionResult<Name>>;
  watchDocument<Data>(path: string, observer: Observer<Serialized<Data> | null>): Unsubscribe;
  watchQuery<Data>(spec: QuerySpec, observer: Observer<Serialized<Data>[]>): Unsubscribe;
  readQuery<Data>(spec: QuerySpec): Promise<Serialized<Data>[]>;
  writeDocument(path: string, fields: object): Promise<void>;
}
