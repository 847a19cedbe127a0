import { defineAccountTests } from './accountContract';
import {
  type ContractServer,
  startFakeContractServer,
  startRealContractServer,
} from './contractServer';
import { defineProjectTests } from './projectContract';
import { defineServiceTests } from './serviceContract';
import { defineSurveyTests } from './surveyContract';

describe.each([
  ['fake', startFakeContractServer],
  ['real', startRealContractServer],
])('the %s server', (_name, startServer) => {
  let server: ContractServer;
  const getServer = () => server;

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stopServer());

  // These run first because a phone pulls each of its user's projects, and most tests add one.
  describe('with the app’s services', () => defineServiceTests(getServer));
  describe('accounts', () => defineAccountTests(getServer));
  describe('projects', () => defineProjectTests(getServer));
  describe('surveys', () => defineSurveyTests(getServer));
});
