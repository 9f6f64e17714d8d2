import { afterEach, beforeEach } from '@jest/globals';
import type { Role } from '@jurat/domain/model/firm';
import { startFakeServer, type FakeServer } from '../fakeServer/startFakeServer';
import { createFirmWithAdmin, joinAsMember, type TestMember } from './apiClient';
import { createSignedInDevice } from './testDevice';

/** Gives each test of the calling file a new fake server with one firm. */
export function setUpFakeServer() {
  let server: FakeServer;
  let admin: TestMember;

  beforeEach(async () => {
    server = await startFakeServer();
    admin = await createFirmWithAdmin(server.baseUrl);
  });
  afterEach(() => server.close());

  return {
    get server() {
      return server;
    },
    get admin() {
      return admin;
    },
    createAdminDevice: () => createSignedInDevice(admin),
    /** Adds a member with `role` to the firm and returns their phone. */
    createMemberDevice: async (role: Role) => createSignedInDevice(await joinAsMember(admin, role)),
  };
}
