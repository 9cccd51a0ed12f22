import { deleteDatabaseFiles } from './sqlite';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));

beforeEach(deleteDatabaseFiles);
