import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@/domain/api/auth';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { meEndpoints } from '@/domain/api/me';
import { addMonths } from '@/domain/calendar';
import type { Profile, User } from '@/domain/records/user';
import { setUserRole } from '@/server/staff/setUserRole';
import { getTodayInIsrael } from '@/server/time';
import { type Backend, requestCode } from '../backend';

/** A user with a session of its own, for calls to the API. */
export interface Account {
  user: User;
  sendRequest<Target extends Endpoint>(
    endpoint: Target,
    input: EndpointInput<Target>,
  ): Promise<EndpointResponse<Target>>;
}

type AccountOptions = Partial<Profile> & { contact?: string };

/** Returns the birth date of someone who turned `age` six months ago. */
export function getBirthDateForAge(age: number): string {
  return addMonths(getTodayInIsrael(), -(age * 12 + 6));
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.org`;
}

async function createAccount(
  backend: Backend,
  contact: string,
  profile: Partial<Profile>,
): Promise<Account> {
  const { api } = backend;
  const body = await requestCode(backend, contact);
  const { token } = await api.sendRequest(authEndpoints.verify, { body });
  const user = await api.sendRequest(
    meEndpoints.update,
    { body: { language: 'en', ...profile } },
    token,
  );
  return { user, sendRequest: (endpoint, input) => api.sendRequest(endpoint, input, token) };
}

export function createTeen(
  backend: Backend,
  { contact = createUniqueEmail(), ...profile }: AccountOptions = {},
): Promise<Account> {
  return createAccount(backend, contact, {
    birthDate: getBirthDateForAge(17),
    city: 'Haifa',
    ...profile,
  });
}

export async function createStaff(
  backend: Backend,
  { contact = createUniqueEmail(), ...profile }: AccountOptions = {},
): Promise<Account> {
  await setUserRole(backend.databaseUrl, contact, 'staff');
  return createAccount(backend, contact, { name: 'Maya', ...profile });
}
