import {initializeApp} from 'firebase/app';
import {
  Bytes,
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore/lite';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {GRANTS, type Grant} from '../../src/models/access.model';
import {COLLECTION_BY_KIND} from '../../src/models/collection.model';
import {getMemberPath, type Member} from '../../src/models/member.model';
import {encodeRecord} from '../../src/models/record-document';
import type {RecordKind, StoreRecord} from '../../src/models/record.model';
import {getAdminFirestore, getRecordPath} from '../emulator/admin';
import {
  EMULATOR_HOST,
  getEmulatorAddress,
  getEmulatorPorts,
  getProjectId,
} from '../emulator/config';
import {createSampleRecord} from '../emulator/sample-records';

const RULES_SOURCE = readFileSync(
  join(__dirname, '../../firestore.rules'),
  'utf8',
);
export const STORE_ID = randomUUID();
export const OTHER_STORE_ID = randomUUID();
export const RECORD_KINDS = Object.keys(COLLECTION_BY_KIND) as RecordKind[];

// The SDK logs every denied request.
setLogLevel('silent');

export interface Actor {
  userId: string;
  firestore: Firestore;
}

function createActor(
  provider: 'custom' | 'password' | null = 'custom',
  userId = randomUUID().replaceAll('-', ''),
): Actor {
  const firestore = getFirestore(
    initializeApp({projectId: getProjectId()}, randomUUID()),
  );
  connectFirestoreEmulator(
    firestore,
    EMULATOR_HOST,
    getEmulatorPorts().firestore,
    {
      mockUserToken: provider
        ? {sub: userId, firebase: {sign_in_provider: provider, identities: {}}}
        : undefined,
    },
  );
  return {userId, firestore};
}

const owner = createActor();
export const ACTORS = {
  signedOut: createActor(null, owner.userId),
  nonMember: createActor(),
  otherStoreOwner: createActor(),
  owner,
  cashierWithGrants: createActor(),
  cashierWithoutGrants: createActor(),
  deactivatedCashier: createActor(),
  removedCashier: createActor(),
  deactivatedOwner: createActor(),
  ownerWithPasswordSession: createActor('password', owner.userId),
};
export type ActorName = keyof typeof ACTORS;

export const OWNER: ActorName[] = ['owner'];
export const OWNER_AND_GRANTED: ActorName[] = [...OWNER, 'cashierWithGrants'];
export const MEMBERS: ActorName[] = [
  ...OWNER_AND_GRANTED,
  'cashierWithoutGrants',
];

export async function setMember(
  {userId}: Actor,
  fields: Partial<Member>,
): Promise<void> {
  const member = {
    storeId: STORE_ID,
    userId,
    role: 'cashier',
    grants: [],
    status: 'active',
    ...fields,
  };
  await getAdminFirestore()
    .doc(getMemberPath(member.storeId, userId))
    .set(member);
}

export async function addCashier(grants: Grant[]): Promise<Actor> {
  const cashier = createActor();
  await setMember(cashier, {grants});
  return cashier;
}

/** Loads the rules anew, because reused emulators may hold an older copy. */
async function loadRules(): Promise<void> {
  const response = await fetch(
    `http://${getEmulatorAddress('firestore')}/emulator/v1/projects/${getProjectId()}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({rules: {files: [{content: RULES_SOURCE}]}}),
    },
  );
  if (!response.ok) {
    throw new Error(`firestore.rules did not load: ${await response.text()}`);
  }
}

export async function setUpRulesFixture(): Promise<void> {
  const grants = [...GRANTS];
  await Promise.all([
    loadRules(),
    setMember(ACTORS.otherStoreOwner, {storeId: OTHER_STORE_ID, role: 'owner'}),
    setMember(ACTORS.owner, {role: 'owner'}),
    setMember(ACTORS.cashierWithGrants, {grants}),
    setMember(ACTORS.cashierWithoutGrants, {}),
    setMember(ACTORS.deactivatedCashier, {grants, status: 'deactivated'}),
    setMember(ACTORS.removedCashier, {grants, status: 'removed'}),
    setMember(ACTORS.deactivatedOwner, {role: 'owner', status: 'deactivated'}),
  ]);
}

/** Resolves to false when the rules deny `request`, and rejects on any other failure. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Sends a request as every actor and returns those that the rules allow. */
export async function listAllowedActors(
  sendRequest: (actor: Actor) => Promise<unknown>,
): Promise<string[]> {
  const results = await Promise.all(
    Object.values(ACTORS).map(actor => isAllowed(sendRequest(actor))),
  );
  return Object.keys(ACTORS).filter((_, index) => results[index]);
}

export function createJpeg(byteCount: number): Bytes {
  return Bytes.fromUint8Array(new Uint8Array(byteCount));
}

/** The document that a phone pushes for `record`. */
export function toDocument(actor: Actor, record: StoreRecord) {
  const hasJpeg = record.kind === 'photo' || record.kind === 'attachment';
  return {
    ownerId: actor.userId,
    syncedAt: serverTimestamp(),
    ...(hasJpeg && {jpeg: createJpeg(10)}),
    ...encodeRecord(record),
  };
}

/** Creates a sample record of `kind`. An override of undefined removes that field. */
export function createRecord(
  actor: Actor,
  kind: RecordKind,
  overrides: object = {},
): Promise<void> {
  const record = createSampleRecord(kind, actor.userId);
  const fields = Object.entries({...toDocument(actor, record), ...overrides});
  return setDoc(
    doc(actor.firestore, getRecordPath(STORE_ID, record)),
    Object.fromEntries(fields.filter(([, value]) => value !== undefined)),
  );
}

export function canCreate(
  actor: Actor,
  kind: RecordKind,
  overrides: object = {},
): Promise<boolean> {
  return isAllowed(createRecord(actor, kind, overrides));
}
