import { expect, test } from 'vitest';
import { productionSettings, readSettings } from '../settings';

const valid = {
  DATABASE_URL: 'postgres://localhost/verandah',
  PUBLIC_URL: 'https://verandah.college.example',
  COLLEGE_NAME: 'Banksia College',
  COLLEGE_DOMAINS: 'College.example, students.college.example',
  COLLEGE_TIME_ZONE: 'Australia/Perth',
  OIDC_ISSUER: 'https://login.college.example',
  OIDC_CLIENT_ID: 'id',
  OIDC_CLIENT_SECRET: 'secret',
  TLS_PROXY: '127.0.0.1',
};
const read = changes => readSettings(productionSettings, { ...valid, ...changes });

test('every wrong setting is named at once', () => {
  const wrong = {
    DATABASE_URL: 'postgres://db.college.example/verandah?sslmode=disable',
    PORT: 'eighty',
    PUBLIC_URL: '',
    COLLEGE_NAME: ' ',
    COLLEGE_DOMAINS: '@college.example',
    COLLEGE_TIME_ZONE: 'Melbourne',
    OIDC_ISSUER: 'https://login.microsoftonline.com/common/v2.0',
    PUSH_RELAY_URL: 'http://relay.college.example',
  };
  for (const name of [...Object.keys(wrong), 'TLS_CERT_FILE'])
    expect(() => read({ ...wrong, TLS_PROXY: '' })).toThrow(`  ${name} `);
});

test('a database on another host gets verified TLS, and one on this host is left alone', () => {
  for (const local of [
    'postgres://localhost/verandah',
    'postgres:///verandah?host=/run/postgresql',
  ]) {
    expect(read({ DATABASE_URL: local }).DATABASE_URL).toBe(local);
  }
  for (const remote of [
    'postgres://db.college.example/verandah?sslmode=prefer',
    'postgres://localhost/verandah?host=db.college.example',
  ]) {
    expect(read({ DATABASE_URL: remote }).DATABASE_URL).toContain('sslmode=verify-full');
  }
});

test('domains are read in lower case', () => {
  expect(read().COLLEGE_DOMAINS).toEqual(['college.example', 'students.college.example']);
});

test('an empty list, half a certificate and a file that is no certificate are named', () => {
  expect(() => read({ COLLEGE_DOMAINS: ',' })).toThrow('COLLEGE_DOMAINS is required');
  expect(() => read({ TLS_PROXY: ',' })).toThrow('TLS_PROXY is required');
  expect(() => read({ TLS_CERT_FILE: 'package.json' })).toThrow('TLS_KEY_FILE must');
  expect(() => read({ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' })).toThrow(
    'TLS_KEY_FILE must'
  );
});
