import { deleteApp, getApps } from 'firebase-admin/app';
import { targetEmulators } from '../../dev/stack/address';

targetEmulators();

afterAll(() => Promise.all(getApps().map(deleteApp)));
