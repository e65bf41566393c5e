import type { AccessCases } from './access-case';

const caseFiles = import.meta.glob('./cases/*.ts', { eager: true, import: 'cases' });

export const cases: AccessCases = Object.assign({}, ...Object.values(caseFiles));
